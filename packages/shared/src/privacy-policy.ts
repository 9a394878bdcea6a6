import type { Language } from './languages.ts';

type PolicySection = Record<'title' | 'body', Record<Language, string>>;

/** Shown on the app's Privacy screen and on the server's /privacy page. */
export const PRIVACY_POLICY = {
  guest: {
    title: {
      ja: 'ゲストの記録',
      en: 'As a guest',
      'zh-Hans': '访客的记录',
      'zh-Hant': '訪客的紀錄',
      ko: '게스트의 기록',
      es: 'Como invitado',
    },
    body: {
      ja: '実戦記録、判別結果、ホール分析はこの端末だけに保存されます。',
      en: 'Your sessions, estimates and hall analyses are stored only on this phone.',
      'zh-Hans': '实战记录、推测结果和店铺分析只保存在本机。',
      'zh-Hant': '實戰紀錄、推測結果和店家分析只儲存在本機。',
      ko: '실전 기록, 판별 결과, 매장 분석은 이 휴대폰에만 저장됩니다.',
      es: 'Tus sesiones, estimaciones y análisis de salas solo se guardan en este móvil.',
    },
  },
  member: {
    title: {
      ja: 'ログインしたとき',
      en: 'When you sign in',
      'zh-Hans': '登录之后',
      'zh-Hant': '登入之後',
      ko: '로그인했을 때',
      es: 'Al iniciar sesión',
    },
    body: {
      ja: 'メールアドレス、表示名、記録（金額とメモを含む）、お気に入りのホールとそのメモ、ホール情報の提案、お知らせ、ミッション、カードをサーバーに保存します。メールアドレスと記録がほかの利用者に見えることはありません。',
      en: 'Our server stores your email address, display name, records (with amounts and notes), favourite halls and hall notes, hall suggestions, notifications, missions and cards. Other users never see your address or your records.',
      'zh-Hans':
        '服务器会保存你的邮箱、昵称、记录（含金额和备注）、收藏的店铺及备注、店铺信息提议、通知、任务和卡片。其他用户看不到你的邮箱和记录。',
      'zh-Hant':
        '伺服器會儲存你的電子郵件、暱稱、紀錄（含金額和備註）、收藏的店家及備註、店家資訊提議、通知、任務和卡片。其他使用者看不到你的電子郵件和紀錄。',
      ko: '이메일 주소, 표시 이름, 기록(금액과 메모 포함), 즐겨찾는 매장과 매장 메모, 매장 정보 제안, 알림, 미션, 카드를 서버에 저장합니다. 이메일 주소와 기록은 다른 이용자에게 보이지 않습니다.',
      es: 'Nuestro servidor guarda tu correo, tu nombre, tus registros (con importes y notas), salas favoritas y sus notas, sugerencias de salas, avisos, misiones y cartas. Los demás usuarios nunca ven tu correo ni tus registros.',
    },
  },
  public: {
    title: {
      ja: '公開されるもの',
      en: 'What is public',
      'zh-Hans': '公开的内容',
      'zh-Hant': '公開的內容',
      ko: '공개되는 정보',
      es: 'Qué es público',
    },
    body: {
      ja: '投稿、返信、添付した写真や実戦データは、表示名とともに誰でも見られます。',
      en: 'Anyone can see your posts and replies, with your display name and any photos or counts you attach.',
      'zh-Hans': '你的帖子、回复以及附加的照片和实战数据会连同昵称向所有人公开。',
      'zh-Hant': '你的貼文、回覆以及附加的照片和實戰資料會連同暱稱向所有人公開。',
      ko: '게시물, 답글, 첨부한 사진과 실전 데이터는 표시 이름과 함께 누구나 볼 수 있습니다.',
      es: 'Cualquiera puede ver tus publicaciones y respuestas, con tu nombre y las fotos o recuentos que adjuntes.',
    },
  },
  location: {
    title: {
      ja: '位置情報',
      en: 'Location',
      'zh-Hans': '位置信息',
      'zh-Hant': '位置資訊',
      ko: '위치 정보',
      es: 'Ubicación',
    },
    body: {
      ja: '近くのホールは端末内で探します。チェックインのときはサーバーへ送ります。チェックインした位置は保存します。ホールの位置として提案した場所は審査まで保存し、名前を伏せてモデレーターに表示し、承認されるとホールのピンになります。バックグラウンドでは使いません。',
      en: 'Nearby halls are found on your phone. Your location is sent to our server to check in. The position of a check-in is stored. A position that you suggest for a hall is stored until reviewed, shown to moderators without your name, and becomes the hall’s pin if approved. Your location is never used in the background.',
      'zh-Hans':
        '附近店铺在本机上查找。签到时位置会发送到服务器。签到位置会被保存。你提议的店铺位置会保存至审核完毕，匿名显示给管理员，通过后成为店铺的位置。不会在后台使用。',
      'zh-Hant':
        '附近店家在本機上尋找。打卡時位置會傳送到伺服器。打卡位置會被儲存。你提議的店家位置會儲存至審核完畢，匿名顯示給管理員，通過後成為店家的位置。不會在背景使用。',
      ko: '주변 매장은 기기 안에서 찾습니다. 체크인할 때는 위치를 서버로 보냅니다. 체크인한 위치는 저장합니다. 매장 위치로 제안한 장소는 검토할 때까지 저장하고 이름 없이 운영자에게 보여 주며, 승인되면 매장의 핀이 됩니다. 백그라운드에서는 사용하지 않습니다.',
      es: 'Las salas cercanas se buscan en tu móvil. Tu ubicación se envía al servidor para registrar visitas. Se guarda la posición de cada visita. La que sugieras para una sala se guarda hasta su revisión, se muestra a los moderadores sin tu nombre y, si se aprueba, pasa a ser la de la sala. Nunca se usa en segundo plano.',
    },
  },
  ai: {
    title: {
      ja: 'AI機能',
      en: 'AI features',
      'zh-Hans': 'AI功能',
      'zh-Hant': 'AI功能',
      ko: 'AI 기능',
      es: 'Funciones de IA',
    },
    body: {
      ja: '同意した場合に限り、AIに渡したカウント、メモ、ホールのデータ、写真、文章、実戦の負け額が、サーバーを通してAIの提供元へ送られます。メールアドレスと表示名は送りません。チャットと翻訳の履歴はこの端末だけに残ります。報告されたAIの回答は、確認のために保存します。',
      en: 'Only with your consent, the counts, notes, hall data, photos, text and session loss that you give the AI pass through our server to the AI provider, without your address or name. Chat and translation history stays on this phone. An AI answer that you report is stored for review.',
      'zh-Hans':
        '仅在你同意后，你提供给AI的计数、备注、店铺数据、照片、文字和本次亏损额会经由服务器发送给AI提供方，不含邮箱和昵称。聊天和翻译记录只保留在本机。被举报的AI回答会保存以供审核。',
      'zh-Hant':
        '僅在你同意後，你提供給AI的計數、備註、店家資料、照片、文字與本次虧損金額會經由伺服器傳送給AI供應商，不含電子郵件和暱稱。聊天和翻譯紀錄只保留在本機。被檢舉的AI回答會儲存以供審核。',
      ko: '동의한 경우에만 AI에 전달한 카운트, 메모, 매장 데이터, 사진, 글, 실전 손실액이 서버를 거쳐 AI 제공업체로 전송됩니다. 이메일 주소와 이름은 보내지 않습니다. 채팅과 번역 기록은 이 휴대폰에만 남습니다. 신고한 AI 답변은 검토를 위해 저장합니다.',
      es: 'Solo con tu consentimiento, los recuentos, notas, datos de salas, fotos, textos y pérdidas que das a la IA pasan por nuestro servidor al proveedor de IA, sin tu correo ni tu nombre. El historial de chat y traducción queda en este móvil. Las respuestas que denuncias se guardan para revisarlas.',
    },
  },
  tracking: {
    title: {
      ja: '利用状況とエラー情報を送信',
      en: 'Share usage and error reports',
      'zh-Hans': '发送使用情况和错误报告',
      'zh-Hant': '傳送使用情況和錯誤報告',
      ko: '사용 현황과 오류 정보 보내기',
      es: 'Enviar datos de uso y errores',
    },
    body: {
      ja: '開いた画面の名前とエラー情報を、ランダムな端末ID・OS・アプリのバージョンとともに運営のサーバーへ送り、90日間保管します。入力内容は含まず、アカウントとも結び付けません。オフの間は何も記録しません。',
      en: 'Sends the names of the screens you open and any errors to our own server, with a random device ID, your OS and the app version. They are kept for 90 days, hold nothing you type and are not linked to your account. While this is off, nothing is recorded.',
      'zh-Hans':
        '将打开的页面名称和错误信息，连同随机设备ID、操作系统和应用版本发送到我们的服务器，保存90天。不含输入内容，也不与账号关联。关闭时不会记录任何信息。',
      'zh-Hant':
        '將開啟的畫面名稱和錯誤資訊，連同隨機裝置ID、作業系統和應用程式版本傳送到我們的伺服器，保存90天。不含輸入內容，也不與帳號連結。關閉時不會記錄任何資訊。',
      ko: '연 화면의 이름과 오류 정보를 임의의 기기 ID, OS, 앱 버전과 함께 운영 서버로 보내 90일간 보관합니다. 입력 내용은 포함되지 않고 계정과도 연결하지 않습니다. 꺼져 있으면 아무것도 기록하지 않습니다.',
      es: 'Envía a nuestro servidor los nombres de las pantallas que abres y los errores, con un ID aleatorio, tu sistema y la versión de la app. Se guardan 90 días, no incluyen lo que escribes ni se vinculan a tu cuenta. Si está desactivado, no se registra nada.',
    },
  },
  network: {
    title: {
      ja: '不正利用の防止',
      en: 'Abuse prevention',
      'zh-Hans': '防止滥用',
      'zh-Hant': '防止濫用',
      ko: '부정 이용 방지',
      es: 'Prevención de abusos',
    },
    body: {
      ja: '利用回数を制限するため、IPアドレスと、アカウントまたはランダムな端末IDから作った値を1日ほど保存します。広告や他社の解析ツールは使っていません。',
      en: 'To limit repeated requests, values derived from your IP address and from your account or a random device ID are kept for about a day. The app has no advertising and no third-party analytics.',
      'zh-Hans':
        '为限制请求次数，由IP地址以及账号或随机设备ID生成的值会保存约一天。应用不含广告和第三方分析工具。',
      'zh-Hant':
        '為限制請求次數，由IP位址以及帳號或隨機裝置ID產生的值會保存約一天。應用程式不含廣告和第三方分析工具。',
      ko: '요청 횟수를 제한하기 위해 IP 주소와 계정 또는 임의의 기기 ID로 만든 값을 하루 정도 보관합니다. 광고나 외부 분석 도구는 사용하지 않습니다.',
      es: 'Para limitar las peticiones, guardamos cerca de un día valores derivados de tu dirección IP y de tu cuenta o un ID aleatorio del móvil. La app no tiene publicidad ni analítica de terceros.',
    },
  },
  deletion: {
    title: {
      ja: 'データの削除',
      en: 'Deleting your data',
      'zh-Hans': '删除数据',
      'zh-Hant': '刪除資料',
      ko: '데이터 삭제',
      es: 'Borrar tus datos',
    },
    body: {
      ja: 'アプリのアカウント画面か、ウェブの削除ページからいつでも削除できます。アカウントに結び付いたデータは、その場でサーバーから消去されます。',
      en: 'You can delete your account at any time on the app’s Account screen or on our deletion web page. Everything linked to it is erased from our server at once.',
      'zh-Hans': '可随时在应用的账号页面或删除网页删除账号，与账号关联的数据会立即从服务器清除。',
      'zh-Hant': '可隨時在應用程式的帳號畫面或刪除網頁刪除帳號，與帳號連結的資料會立即從伺服器清除。',
      ko: '앱의 계정 화면이나 웹의 삭제 페이지에서 언제든지 삭제할 수 있습니다. 계정에 연결된 데이터는 즉시 서버에서 지워집니다.',
      es: 'Puedes eliminar tu cuenta cuando quieras en la pantalla Cuenta de la app o en nuestra página web de eliminación. Todo lo vinculado a ella se borra del servidor al instante.',
    },
  },
} satisfies Record<string, PolicySection>;
