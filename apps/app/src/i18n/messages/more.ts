import type { MessageCatalog } from '../message';

export const more = {
  guide: {
    ja: 'マナー・翻訳ガイド',
    en: 'Visitor’s guide',
    'zh-Hans': '礼仪与翻译指南',
    'zh-Hant': '禮儀與翻譯指南',
    ko: '매너·번역 가이드',
    es: 'Guía para visitantes',
  },
  "supportSection": { ja: "ホールで困ったら", en: "Help in the hall", 'zh-Hans': "店内帮助", 'zh-Hant': "店內協助", ko: "홀에서 도움이 필요할 때", es: "Ayuda en la sala" },
  "appSection": { ja: "設定とアプリ情報", en: "Settings and about", 'zh-Hans': "设置与关于", 'zh-Hant': "設定與關於", ko: "설정 및 앱 정보", es: "Ajustes e información" },
  "savedImages": { ja: "保存した画像", en: "Saved images", 'zh-Hans': "已保存的图片", 'zh-Hant': "已儲存的圖片", ko: "저장한 이미지", es: "Imágenes guardadas" },
  "noImagesTitle": { ja: "保存した画像はまだありません", en: "No saved images yet", 'zh-Hans': "还没有保存的图片", 'zh-Hant': "還沒有儲存的圖片", ko: "저장한 이미지가 없습니다", es: "Aún no hay imágenes" },
  "noImagesBody": { ja: "判別結果などで「{{button}}」をタップすると、ここに並びます。", en: "Tap “{{button}}” on an estimate and it will appear here.", 'zh-Hans': "在判别结果中点按“{{button}}”，图片就会显示在这里。", 'zh-Hant': "在判別結果中點一下「{{button}}」，圖片就會顯示在這裡。", ko: "판별 결과에서 ‘{{button}}’ 버튼을 누르면 여기에 표시됩니다.", es: "Toca «{{button}}» en una estimación y aparecerá aquí." },
  "shareFailed": { ja: "画像をシェアできませんでした", en: "The image could not be shared", 'zh-Hans': "无法分享图片", 'zh-Hant': "無法分享圖片", ko: "이미지를 공유하지 못했습니다", es: "No se pudo compartir la imagen" },
  "deleteImageTitle": { ja: "この画像を削除しますか？", en: "Delete this image?", 'zh-Hans': "要删除这张图片吗？", 'zh-Hant': "要刪除這張圖片嗎？", ko: "이 이미지를 삭제할까요?", es: "¿Eliminar esta imagen?" },
  "deleteImageBody": { ja: "アプリから削除します。写真ライブラリの画像は残ります。", en: "It is removed from the app. The copy in your photo library stays.", 'zh-Hans': "将从应用中删除，相册中的图片会保留。", 'zh-Hant': "將從應用程式中刪除，相簿中的圖片會保留。", ko: "앱에서 삭제됩니다. 사진 보관함의 이미지는 남습니다.", es: "Se quita de la app. La copia de tu galería se conserva." },
  "tracking": { ja: "利用状況とエラー情報を送信", en: "Share usage and error reports", 'zh-Hans': "发送使用情况和错误报告", 'zh-Hant': "傳送使用情況和錯誤報告", ko: "사용 현황과 오류 정보 보내기", es: "Enviar datos de uso y errores" },
  "trackingBody": { ja: "開いた画面の名前とエラー情報を、ランダムな端末ID・OS・アプリのバージョンとともに運営のサーバーへ送り、90日間保管します。入力内容は含まず、アカウントとも結び付けません。オフの間は何も記録しません。", en: "Sends the names of the screens you open and any errors to our own server, with a random device ID, your OS and the app version. They are kept for 90 days, hold nothing you type and are not linked to your account. While this is off, nothing is recorded.", 'zh-Hans': "将打开的页面名称和错误信息，连同随机设备ID、操作系统和应用版本发送到我们的服务器，保存90天。不含输入内容，也不与账号关联。关闭时不会记录任何信息。", 'zh-Hant': "將開啟的畫面名稱和錯誤資訊，連同隨機裝置ID、作業系統和應用程式版本傳送到我們的伺服器，保存90天。不含輸入內容，也不與帳號連結。關閉時不會記錄任何資訊。", ko: "연 화면의 이름과 오류 정보를 임의의 기기 ID, OS, 앱 버전과 함께 운영 서버로 보내 90일간 보관합니다. 입력 내용은 포함되지 않고 계정과도 연결하지 않습니다. 꺼져 있으면 아무것도 기록하지 않습니다.", es: "Envía a nuestro servidor los nombres de las pantallas que abres y los errores, con un ID aleatorio, tu sistema y la versión de la app. Se guardan 90 días, no incluyen lo que escribes ni se vinculan a tu cuenta. Si está desactivado, no se registra nada." },
  "contact": { ja: "お問い合わせ", en: "Contact us", 'zh-Hans': "联系我们", 'zh-Hant': "聯絡我們", ko: "문의하기", es: "Contacto" },
  "contactBody": { ja: "ご質問、データの誤り、不適切な投稿、個人情報に関するご依頼は、メールでお知らせください。", en: "Email us with questions, data corrections, abuse reports or requests about your personal data.", 'zh-Hans': "如有疑问、数据错误、不当内容或个人信息相关的请求，请发邮件告诉我们。", 'zh-Hant': "如有疑問、資料錯誤、不當內容或個人資料相關的請求，請寄信告訴我們。", ko: "질문, 데이터 오류, 부적절한 게시물, 개인정보 관련 요청은 메일로 알려 주세요.", es: "Escríbenos con dudas, correcciones de datos, denuncias o solicitudes sobre tus datos personales." },
  "writeEmail": { ja: "メールを書く", en: "Write an email", 'zh-Hans': "写邮件", 'zh-Hant': "撰寫郵件", ko: "메일 쓰기", es: "Escribir un correo" },
  "copyAddress": { ja: "アドレスをコピー", en: "Copy address", 'zh-Hans': "复制地址", 'zh-Hant': "複製地址", ko: "주소 복사", es: "Copiar la dirección" },
  "addressCopied": { ja: "アドレスをコピーしました", en: "Address copied", 'zh-Hans': "地址已复制", 'zh-Hant': "地址已複製", ko: "주소를 복사했습니다", es: "Dirección copiada" },
  "noMailApp": { ja: "メールアプリを開けません。アドレスをコピーしてください。", en: "No mail app could be opened. Copy the address instead.", 'zh-Hans': "无法打开邮件应用，请复制地址。", 'zh-Hant': "無法開啟郵件應用程式，請複製地址。", ko: "메일 앱을 열 수 없습니다. 주소를 복사하세요.", es: "No se pudo abrir el correo. Copia la dirección." },
} satisfies MessageCatalog;
