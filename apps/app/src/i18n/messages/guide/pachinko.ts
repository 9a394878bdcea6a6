import type { MessageCatalog } from '../../message';

export const pachinko = {
  pachinko: {
    ja: 'パチンコの遊び方',
    en: 'How to play pachinko',
    'zh-Hans': '柏青哥的玩法',
    'zh-Hant': '柏青哥的玩法',
    ko: '파친코 게임 방법',
    es: 'Jugar al pachinko',
  },
  'pachinko.borrow': {
    ja: '台の左側のサンドにお札を入れ、玉貸ボタンで玉を借ります。スマパチでは玉は出ず、表示の数が増えます。',
    en: 'Put a bill into the unit on the machine’s left and press the lend button. A smart machine adds the balls to its display instead of a tray.',
    'zh-Hans': '把纸币放入机器左侧的入钞机，按借珠按钮。智能机不出钢珠，只增加显示的数量。',
    'zh-Hant': '把紙鈔放入機台左側的入鈔機，按借珠按鈕。智慧型機台不出鋼珠，只增加顯示的數量。',
    ko: '기기 왼쪽 투입기에 지폐를 넣고 대여 버튼을 누릅니다. 스마트 기기에서는 구슬이 나오지 않고 표시된 수가 늘어납니다.',
    es: 'Mete un billete en la unidad de la izquierda y pulsa el botón de préstamo. Una máquina smart suma las bolas en su marcador, sin bandeja.',
  },
  'pachinko.handle': {
    ja: '右下のハンドルを軽く回すと玉が飛びます。通常は盤面の左側を狙います。',
    en: 'Turn the handle at the lower right gently to launch balls. Normally, aim down the left side of the board.',
    'zh-Hans': '轻转右下方的手柄即可发射钢珠。通常瞄准盘面左侧。',
    'zh-Hant': '輕轉右下方的把手即可發射鋼珠。通常瞄準盤面左側。',
    ko: '오른쪽 아래 핸들을 살짝 돌리면 구슬이 나갑니다. 평소에는 판의 왼쪽을 노립니다.',
    es: 'Gira un poco el mando de abajo a la derecha para lanzar bolas. Normalmente se apunta al lado izquierdo del tablero.',
  },
  'pachinko.spin': {
    ja: '中央の入賞口に玉が入ると画面の数字が回り、3つ揃えば大当りです。リーチは外れることもあります。',
    en: 'A ball in the centre pocket spins the numbers on the screen, and three alike is a jackpot. Two alike, called a reach, can still miss.',
    'zh-Hans': '钢珠进入中央入口后，画面上的数字开始转动，三个相同即为大奖。两个相同的“听牌”也可能落空。',
    'zh-Hant': '鋼珠進入中央入口後，畫面上的數字開始轉動，三個相同就是大獎。兩個相同的「聽牌」也可能落空。',
    ko: '가운데 입구에 구슬이 들어가면 화면의 숫자가 돌고, 3개가 맞으면 대당첨입니다. 2개가 맞는 리치는 빗나갈 수도 있습니다.',
    es: 'Una bola en la boca central hace girar los números, y tres iguales son el premio mayor. Con dos iguales, un «reach», aún puedes fallar.',
  },
  'pachinko.jackpot': {
    ja: '多くの台では、右向きの矢印が出たらハンドルを右いっぱいに回し、左向きの矢印で戻します。',
    en: 'On most machines, turn the handle fully when arrows point right, and ease back when they point left.',
    'zh-Hans': '多数机器在出现向右的箭头时要把手柄转到底，出现向左的箭头时再转回。',
    'zh-Hant': '多數機台在出現向右的箭頭時要把把手轉到底，出現向左的箭頭時再轉回。',
    ko: '대부분의 기기에서는 오른쪽 화살표가 나오면 핸들을 끝까지 돌리고, 왼쪽 화살표가 나오면 되돌립니다.',
    es: 'En casi todas las máquinas, gira el mando a tope cuando las flechas señalen a la derecha y aflójalo cuando señalen a la izquierda.',
  },
  'pachinko.finish': {
    ja: 'やめるときは計数ボタンを押すかスタッフを呼び、返却ボタンでカードを受け取ります。',
    en: 'To finish, press the count button or call staff. Then take your card with the return button.',
    'zh-Hans': '结束时按计数按钮或呼叫店员，再按退卡按钮取回卡片。',
    'zh-Hant': '結束時按計數按鈕或呼叫店員，再按退卡按鈕取回卡片。',
    ko: '마칠 때는 계수 버튼을 누르거나 직원을 부른 뒤, 반환 버튼으로 카드를 받습니다.',
    es: 'Para terminar, pulsa el botón de recuento o llama al personal. Después saca tu tarjeta con el botón de devolución.',
  },
} satisfies MessageCatalog;
