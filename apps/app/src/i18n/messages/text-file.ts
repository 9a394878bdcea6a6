import type { MessageCatalog } from '../message';

export const textFile = {
  title: {
    ja: 'どこで作ったファイルですか？',
    en: 'Where is the file from?',
    'zh-Hans': '文件来自哪里？',
    'zh-Hant': '檔案來自哪裡？',
    ko: '어디에서 만든 파일인가요?',
    es: '¿De dónde viene el archivo?',
  },
  utf8Sources: {
    ja: 'Googleスプレッドシート・Numbersなど',
    en: 'Google Sheets, Numbers and others',
    'zh-Hans': 'Google 表格、Numbers 等',
    'zh-Hant': 'Google 試算表、Numbers 等',
    ko: 'Google 스프레드시트, Numbers 등',
    es: 'Hojas de Google, Numbers y otros',
  },
  shiftJisSources: {
    ja: '日本語版ExcelのCSV',
    en: 'CSV from Japanese Excel',
    'zh-Hans': '日文版 Excel 的 CSV',
    'zh-Hant': '日文版 Excel 的 CSV',
    ko: '일본어판 Excel의 CSV',
    es: 'CSV de Excel en japonés',
  },
  tooLarge: {
    ja: 'ファイルが{{maxMegabytes}}MBを超えています。分けて読み込んでください。',
    en: 'The file is over {{maxMegabytes}} MB. Split it and try again.',
    'zh-Hans': '文件超过{{maxMegabytes}}MB，请拆分后再试。',
    'zh-Hant': '檔案超過{{maxMegabytes}}MB，請分割後再試。',
    ko: '파일이 {{maxMegabytes}}MB를 넘습니다. 나누어서 불러오세요.',
    es: 'El archivo supera {{maxMegabytes}} MB. Divídelo y reinténtalo.',
  },
  wrongEncoding: {
    ja: '文字を読み取れませんでした。もう一方を選んでみてください。Excelのブックは先にCSVで保存してください。',
    en: 'The text is unreadable. Try the other choice. Save an Excel workbook as CSV first.',
    'zh-Hans': '无法识别文字，请尝试另一个选项。Excel 工作簿请先另存为 CSV。',
    'zh-Hant': '無法辨識文字，請改試另一個選項。Excel 活頁簿請先另存為 CSV。',
    ko: '글자를 읽을 수 없습니다. 다른 항목을 선택해 보세요. Excel 통합 문서는 먼저 CSV로 저장하세요.',
    es: 'El texto es ilegible. Prueba la otra opción. Si es un libro de Excel, guárdalo antes como CSV.',
  },
  readFailed: {
    ja: 'ファイルを開けませんでした。もう一度選んでください。',
    en: 'The file could not be opened. Choose it again.',
    'zh-Hans': '无法打开文件，请重新选择。',
    'zh-Hant': '無法開啟檔案，請重新選擇。',
    ko: '파일을 열 수 없습니다. 다시 선택하세요.',
    es: 'No se pudo abrir el archivo. Elígelo de nuevo.',
  },
} satisfies MessageCatalog;
