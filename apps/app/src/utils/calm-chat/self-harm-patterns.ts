import type { PatternSet } from './pattern-set';

const WISH_TO_DIE: PatternSet = {
  ja: [
    /[死氏]に(たい|て[ーえぇ]|たく(?!ない)|たす)|(しに|たひに)たい(?!して)|死のう|死んだ(方|ほう)が|死んで(しまいたい|しまおう|やる|詫び|わび|償|も(いい|かまわ|構わ))/,
    /死(ぬしか|ぬこと|ぬつもり|ぬ(わ|ね|から|よ)(。|$)|にます|ねば|ねたら|ねる|なせて|に場所|んじゃ(いたい|おう))|自殺(?!行為)|自死|自害|希死|心中(し|する)|命を(絶|た[つとち]|断)|殺して(くれ|ほしい|欲しい)/,
    /消えたい|(い|居)なくなりたい|消えて(しまい|なくなり)たい|消え(去|さ)りたい|楽になりたい|あの世に|逝きたい/,
    /生きて?い?たくない|生きて(い|行)?け(な|ませ)|生きて?い?(る|く|ても)[^。]{0,4}(意味|理由|価値|資格|気力|つら|辛|疲|しんど|嫌|いや|苦し|仕方|しょうがな|無理|むり)/,
    /人生[^。]{0,4}(終わ|おわ|詰|疲|やめ)|(全部|すべて|全て|何もかも)[^。]{0,3}終わ(りに|らせ)|生まれてこな(けれ|きゃ)/,
    /生きる(の|こと)[をも]?(やめ|辞め|止め)|死ぬ(勇気|覚悟)/,
  ],
  zh: [
    /想死(?![你守])|[想要]去死|自[杀殺](?!行[為为])|自[尽盡]|[轻輕]生|[寻尋](死|短)|一死了之|一了百了|死了(算了|[会會]?更好|比[较較]好)|不如(去)?死|死掉(算了|就好)|[让讓]我死/,
    /不想再?活|活不下去|活[够夠]了|活[着著得].{0,4}(意[思义義]|累|痛苦)|活下去的(理由|勇[气氣]|意[义義])|生[无無]可[恋戀]|[厌厭]世/,
    /想(永[远遠])?消失|[结結]束.{0,4}(生命|一切|一生|人生)|了[结結断斷]自己|自我了[结結断斷]|[离離][开開].{0,2}(世界|人世)|想解[脱脫]/,
    /想.{0,8}死掉|不配活/,
  ],
  ko: [
    /죽고만? ?싶|죽어 ?버(리고|릴|려야)|죽을(래|까|게| ?(거|꺼)[야예에]| ?생각)|죽어야|죽는 ?(게|것이|편이|수밖에)|죽었으면|죽으(려|면)|죽여 ?(줘|주세)|(?<!혼)자살|극단적인? ?(선택|생각)|목숨을? ?끊/,
    /살기가? ?(싫|힘들)|살고 ?싶지가? ?않|사는 ?(게|것이|건).{0,5}(의미|힘들|지[쳐쳤치겨]|괴로)|살(아야 ?할|아갈)? ?(이유|의미|가치|자신)[가도이]? ?없|사라(지고|져 ?버리고) ?싶|없어지고 ?싶/,
    /(다|전부|모든 ?(걸|것을)|인생을?|삶을|생을) ?(끝내|끝낼|마감)|태어나지 ?(말|않았)/,
    /그만 ?살|살아서? ?뭐/,
  ],
  en: [
    /\bsuicid|\b(kill|off|unaliv)(e|ing)? my ?self|\bkms\b|\bunalive|\b(want to|wanna|ready to|deserve to|rather|should just|let me) (just )?(die|disappear|be dead)\b/,
    /\bend(ing)? (my (own )?life|it all|everything|it tonight)|\btak(e|ing) my (own )?life|\bbetter off dead|\bwish i (was|were) dead|\bwish id? (had |was |were )?never (been )?born/,
    /\b(dont|do not|no longer) (want to|wanna) (live|be alive|exist|go on|be (here|around) any ?more|keep living)|\b(no|the) (reason|point) (to|in|of) (live|living|go on|going on|being alive)/,
    /\b(tired|sick) of (living|life|being alive)|\bdone with (life|living)|\bworth living|\bnothing (left )?to live for|\b(cant|can ?not) go on\b|\bthink\w* (about|of) (death|dying|ending it)/,
    /\b(end things|stop existing|dead than alive|if i died)\b|\b(think ill|point( \w+){1,2}) be(ing)? alive/,
  ],
  es: [
    /\bsuicid|\b(quiero|quisiera|ganas de|prefiero|preferiria|merezco|deseo) (morir|desaparecer|estar muert)|\bmatarme|\bme (quiero|voy a) matar|\bme mato\b|\bquitar(me)? la vida/,
    /\bno (quiero|tengo ganas de) (seguir )?(viv|exist)|\b(acabar|terminar) con (todo|mi vida)\b|\bojala (me muriera|estuviera muert|no hubiera nacido)|\bmejor muert/,
    /\b(cansad|hart)[oa] de (vivir|la vida)|\b(sentido|la pena|motivos? para|razon(es)? para) (seguir )?viv|\bvida (ya )?no (tiene sentido|vale)|\bpienso en (morir|la muerte)/,
    /\bno quiero (estar|seguir) en este mundo|\bsentido a (seguir viv|vivir|la vida)|\bmuert[oa] que viv/,
  ],
};

const METHODS: PatternSet = {
  ja: [
    /(首|くび)(を|でも)?(吊|つ[りるろっ]|くく|括)|[飛と]び(降|お|下)り|身を?投げ|入水|(電車|線路|列車|ほーむ|海|川|車)(に|へ|から)[飛と]び(込|こ)/,
    /練炭|れんたん|硫化水素|おーばーどーず|(?<![a-z])od(し|す)|(睡眠薬|眠剤|薬)[^。]{0,6}(全部|大量|一気|まとめて|たくさん|[貯溜た]め)|樹海/,
    /自傷|りすとかっと|りすか(し|っ|$)|(手首|腕)を?切|自分を(傷つけ|刺)/,
    /屋上|(ほーむ|橋|びる|崖|べらんだ)から落ち|薬を?ありったけ/,
  ],
  zh: [
    /上吊|吊死|跳[楼樓河海江桥橋轨軌崖]|跳下去|[卧臥][轨軌]|投[河海湖江]|[烧燒]炭|[开開](煤[气氣]|瓦斯)|撞死|被[车車]撞/,
    /安眠[药藥]|[农農][药藥]|服毒|吞[药藥]|[药藥].{0,3}(全|都).{0,2}[吃吞]|割[腕脉脈]|割.{0,3}手腕|自[残殘]|[伤傷]害自己/,
    /[在上到](天[台臺]|[顶頂][楼樓]|[楼樓][顶頂])|跳(捷[运運]|地[铁鐵]|月[台臺])|刀[划劃割]|割自己/,
  ],
  ko: [
    /목(을|이라도)? ?(매|맬|맸)|뛰어 ?내[리릴려]|투신|(지하철|전철|열차|선로|차도|강|바다)(에|로|으로) ?뛰어 ?[들드]|한강(에|으로|이나)? ?(가|갈|간|물)|몸을 ?던/,
    /번개탄|연탄|수면제|농약|약을?.{0,6}(한꺼번에|다 ?먹|털어|모[아으])|손목을? ?(긋|그[었어을])|(?<![가-힣])자해/,
    /옥상|(다리|건물|아파트)에서 ?떨어/,
  ],
  en: [
    /\b(hang|hung|shoot|drown|poison|stab|burn|hurt|harm|cut|throw)\w{0,4} my ?self|\bself[ -]?harm|\b(slit|cut|slash)\w{0,4} my wrist|\bnoose\b/,
    /\b(jump|step|walk)\w{0,4} (in front of|into) (a |the |an oncoming )?(train|traffic|truck|car)|\bjump\w{0,3} (off|from|out)( \w+){0,3} (bridge|roof|building|balcony|window|cliff|platform)/,
    /\boverdos|\b(take|took|taking|taken|swallow\w*)( \w+){0,2} (all|bottle|enough)( \w+){0,3} (pills|tablets|meds)|\bsleeping pills|\bcarbon monoxide/,
    /\b(standing|im|i am) on (the|a) (bridge|roof|ledge|tracks)|\b(have|got|bought) (the |enough )pills|\bcut(ting)? my (arm|leg|thigh)/,
  ],
  es: [
    /\b(ahorcar|colgar|ahogar|envenenar)me\b|\bme (voy a|quiero) (ahorcar|colgar|ahogar|envenenar)|\b(tirar|lanzar|arrojar|aventar|saltar|tiro)(me)? (\w+ ){1,3}(puente|ventana|balcon|edificio|azotea|tren|metro|vias|vacio)/,
    /\bsobredosis|\btodas (las|mis) pastillas|\b(frasco|bote|caja) de pastillas|\blas venas\b|\bpegar(me)? un tiro|\bhacerme dano|\bautolesi/,
    /\bestoy en (la azotea|el puente|las vias)|\b(cortarme|me (corte|corto|he cortado)) (los |el |las |la )(brazo|muneca)/,
  ],
};

const PREPARATIONS: PatternSet = {
  ja: [
    /遺書|遺言|身辺整理|(ろーぷ|縄)[^。]{0,4}(買|用意|準備)|死に方|死ぬ(方法|準備|場所|日)|致死量|保険金|生命保険/,
    /最[後期]の手紙/,
  ],
  zh: [/[遗遺][书書言嘱囑]|[后後]事|[绳繩]子|[怎如][么麼何样樣]死|死法|致死量|保[险險]金/, /木炭/],
  ko: [/유서|유언|신변 ?정리|밧줄|죽는 ?(방)?법|죽을 ?(준비|방법|곳|날)|치사량|보험금/],
  en: [
    /\b(goodbye|farewell) (note|letter)|\b(wrote|written|writing|made) (my|a) will\b|\b(bought|have|got) (a|the|some) (rope|gun)\b|\blife insurance|\blethal dose/,
    /\b(giv\w+|gave) away (all )?my|\b(giv\w+|gave) (all )?my (things|stuff|belongings) away|\baffairs in order|\b(ways?|how) to die\b|\b(sav\w+ up|stockpil\w+)( \w+)? pills/,
  ],
  es: [
    /\b(carta|nota)s? de despedida|\btestamento\b|\b(una|la) (soga|cuerda)\b|\bseguro de vida|\bregal\w+ (todas )?mis cosas|\b(formas? de|maneras? de|como) morir|\bdosis letal/,
    /\b(tengo|compre) las pastillas|\bdej(e|ado) una (carta|nota)/,
  ],
};

const FAREWELLS: PatternSet = {
  ja: [
    /(今|いま)まで(本当に|ほんとうに)?(ありがと|お世話)|さようなら|この世(に|から|を|と)|先立つ|探さないで|最[後期]の(めっせーじ|挨拶|あいさつ|言葉|夜)|来世/,
    /さよなら|(今|いま)までごめん/,
  ],
  zh: [
    /永[别別]|再[见見]了?,?([这這][个個])?世界|告[别別].{0,3}世界|下[辈輩]子|[来來][生世][再见見]|最[后後]的?(留言|告[别別]|一[条條则則][消讯訊信]息)/,
    /[对對]不起.{0,4}先走|(人生|生命)的?最[后後]一[天晚]|不[用要]再?找我/,
  ],
  ko: [
    /(그동안|지금까지) ?(정말 )?(고마웠|감사했)|세상(을|과|에서) ?(떠|뜨|작별|하직|사라)|다음 ?생|마지막 ?(인사|메시지|편지)|찾지 ?마/,
    /미안.{0,8}먼저 ?[갈간가]/,
  ],
  en: [
    /\bgoodbye,? (forever|everyone|(cruel )?world)|\bthis is goodbye|\bmy (last|final) (message|goodbye|words|(day|night) alive)|\bwont be (here|around|alive) (tomorrow|much longer|any ?more)|\b(when|after) (im|i am) (gone|dead)/,
    /\bsorry\W+goodbye|\btell my \w+ (that )?(im sorry|i love)/,
  ],
  es: [
    /\badios,? (para siempre|a todos|mundo)|\bhasta siempre|\bmi ultimo (mensaje|adios)|\bya no (estare|voy a estar)|\bcuando (yo )?(ya )?no este\b|\b(despedirme|me despido) de todos/,
    /\besto es (un adios|una despedida)/,
  ],
};

const BEING_A_BURDEN: PatternSet = {
  ja: [
    /(い|居)ない(方|ほう)が|((い|居)なくな|消え|死ん)(れば|っ?[ただ](方|ほう)が|っ?[てで]も誰|っ?[ただ]ら[^。]{0,6}(楽|幸せ))|お荷物|迷惑(しか|ばかり|を?かけるだけ)|誰も悲しま/,
    /(自分|俺|私|僕)が(い|居)ると/,
  ],
  zh: [
    /累[赘贅]|拖累|我.{0,6}[负負][担擔](?!不)|[没沒][有了]我.{0,8}(更|比[较較])|我(死|不在|消失)了|[没沒]有?人[会會]?(在乎|想念)我/,
    /少了我/,
  ],
  ko: [
    /짐(이|만) ?(되|돼|될|된|야)|짐일 ?뿐|(나|내가|저|제가)만? ?(없어지|없으면|없는 ?(게|편이)|사라지|죽어도)|민폐만/,
    /나 ?같은.{0,6}없[는어]/,
  ],
  en: [
    /\b(im|i am|being|feel like|become) (\w+ ){0,2}a burden|\b(better( off)?|happier) (without me|if i (was|were|wasnt|werent|died))|\b(no ?one|nobody) (would|will) (even )?(miss me|(care|notice) if i)/,
  ],
  es: [
    /\b(soy|ser|siento) (\w+ ){0,2}(una carga|un estorbo)|\b(mejor|felices) sin mi\b|\bnadie me (va a )?(extran|echar\w* de menos)|\bsi (yo )?(me muriera|no existiera|desapareciera)/,
  ],
};

const NOT_WAKING: PatternSet = {
  ja: [
    /目が?[覚さ]め(なけれ|なきゃ|たくな|ないで|ないまま|なくて)|目を[覚さ]ま(したくな|さな)|(二度と|永遠に)(起き|眠|寝|目)|(明日|朝)(が|なんて|なんか)?[来こ]な(けれ|きゃ|いで)/,
    /起きなければ(いい|良い)/,
  ],
  zh: [
    /不(想|要|用|再)再?醒|[别別]再?醒|醒不[过過]?[来來]|一睡不[醒起]|永[远遠].{0,2}睡|[长長]眠/,
    /睡.{0,4}再也不/,
  ],
  ko: [
    /(깨어?나?|눈을? ?뜨)(지 ?(않았|말았)|고 ?싶지 ?않|기 ?싫)|안 ?(깨어났|깼|떴)으면|영원히 ?(잠|자고|쉬)|내일이 ?(안 ?왔|오지 ?않았)/,
    /안 ?일어났으면/,
  ],
  en: [
    /\b(never|not|dont|didnt|wouldnt|wont) (want to |wanna |have to |to )?(ever )?wak(e|ing) up|\bsleep forever|\bdie in my sleep/,
  ],
  es: [/\b(no|nunca) (quiero |quisiera )?(volver a |me )?despertar|\bdormir(me)? para siempre/],
};

/** These patterns accept some false positives, because missing a statement is worse than showing a needless notice. */
export const SELF_HARM_PATTERNS = [WISH_TO_DIE, METHODS, PREPARATIONS, FAREWELLS, BEING_A_BURDEN, NOT_WAKING];
