// These are shown and spoken in their own language, whatever the interface language is.
// Language code → [the microphone's caption, the sample for a voice].
const PHRASES = {
  ar: ['اضغط مطولًا للتحدث', 'مرحبًا! كيف حالك اليوم؟'],
  az: ['Danışmaq üçün basılı saxlayın', 'Salam! Bu gün necəsiniz?'],
  be: ['Утрымлівайце і гаварыце', 'Вітаю! Як вашы справы сёння?'],
  bg: ['Задръжте и говорете', 'Здравейте! Как сте днес?'],
  bn: ['চেপে ধরে বলুন', 'হ্যালো! আজ আপনি কেমন আছেন?'],
  bs: ['Držite i govorite', 'Zdravo! Kako ste danas?'],
  ca: ['Mantén premut i parla', 'Hola! Com estàs avui?'],
  cs: ['Podržte a mluvte', 'Dobrý den! Jak se dnes máte?'],
  da: ['Hold nede, og tal', 'Hej! Hvordan har du det i dag?'],
  de: ['Halten und sprechen', 'Hallo! Wie geht es Ihnen heute?'],
  el: ['Κρατήστε και μιλήστε', 'Γεια σας! Πώς είστε σήμερα;'],
  en: ['Hold to speak', 'Hello! How are you today?'],
  es: ['Mantén pulsado y habla', '¡Hola! ¿Cómo estás hoy?'],
  et: ['Hoidke all ja rääkige', 'Tere! Kuidas teil täna läheb?'],
  fa: ['نگه دارید و صحبت کنید', 'سلام! امروز حالتان چطور است؟'],
  fi: ['Pidä painettuna ja puhu', 'Hei! Mitä sinulle kuuluu tänään?'],
  fr: ['Maintenez pour parler', 'Bonjour ! Comment allez-vous aujourd’hui ?'],
  gu: ['દબાવી રાખીને બોલો', 'નમસ્તે! આજે તમે કેમ છો?'],
  he: ['לחצו ארוכות ודברו', 'שלום! מה שלומך היום?'],
  hi: ['दबाकर रखें और बोलें', 'नमस्ते! आज आप कैसे हैं?'],
  hr: ['Držite i govorite', 'Dobar dan! Kako ste danas?'],
  hu: ['Tartsa nyomva, és beszéljen', 'Jó napot! Hogy van ma?'],
  id: ['Tahan untuk bicara', 'Halo! Apa kabar hari ini?'],
  is: ['Haltu inni og talaðu', 'Halló! Hvernig hefurðu það í dag?'],
  it: ['Tieni premuto e parla', 'Ciao! Come stai oggi?'],
  ja: ['長押しして話す', 'こんにちは。今日はお元気ですか？'],
  kn: ['ಒತ್ತಿ ಹಿಡಿದು ಮಾತನಾಡಿ', 'ನಮಸ್ಕಾರ! ಇಂದು ನೀವು ಹೇಗಿದ್ದೀರಿ?'],
  ko: ['길게 누르고 말하세요', '안녕하세요! 오늘 기분이 어떠세요?'],
  lt: ['Laikykite ir kalbėkite', 'Sveiki! Kaip šiandien laikotės?'],
  lv: ['Turiet un runājiet', 'Sveiki! Kā jums šodien klājas?'],
  ml: ['അമർത്തിപ്പിടിച്ച് സംസാരിക്കൂ', 'നമസ്കാരം! ഇന്ന് സുഖമാണോ?'],
  ms: ['Tahan untuk bercakap', 'Helo! Apa khabar hari ini?'],
  nb: ['Hold inne og snakk', 'Hei! Hvordan har du det i dag?'],
  nl: ['Houd vast en spreek', 'Hallo! Hoe gaat het vandaag?'],
  pl: ['Przytrzymaj i mów', 'Dzień dobry! Jak się dziś masz?'],
  pt: ['Segure para falar', 'Olá! Como você está hoje?'],
  ro: ['Țineți apăsat și vorbiți', 'Bună ziua! Ce mai faceți astăzi?'],
  ru: ['Удерживайте и говорите', 'Здравствуйте! Как у вас дела сегодня?'],
  sk: ['Podržte a hovorte', 'Dobrý deň! Ako sa dnes máte?'],
  sl: ['Pridržite in govorite', 'Dober dan! Kako ste danes?'],
  sq: ['Mbani shtypur dhe flisni', 'Përshëndetje! Si jeni sot?'],
  sr: ['Држите и говорите', 'Здраво! Како сте данас?'],
  sv: ['Håll ned och tala', 'Hej! Hur mår du i dag?'],
  ta: ['அழுத்திப் பிடித்துப் பேசவும்', 'வணக்கம்! இன்று எப்படி இருக்கிறீர்கள்?'],
  te: ['నొక్కి పట్టుకుని మాట్లాడండి', 'నమస్కారం! ఈ రోజు మీరు ఎలా ఉన్నారు?'],
  th: ['กดค้างไว้เพื่อพูด', 'สวัสดี วันนี้เป็นอย่างไรบ้าง'],
  tr: ['Basılı tutup konuşun', 'Merhaba! Bugün nasılsınız?'],
  uk: ['Утримуйте й говоріть', 'Вітаю! Як ваші справи сьогодні?'],
  vi: ['Nhấn giữ để nói', 'Xin chào! Hôm nay bạn thế nào?'],
  'zh-Hans': ['按住说话', '你好！你今天过得怎么样？'],
  'zh-Hant': ['按住說話', '你好！你今天過得怎麼樣？'],
};

export function getHoldToSpeakCaption(languageCode) {
  return PHRASES[languageCode][0];
}

export function getVoiceSample(languageCode) {
  return PHRASES[languageCode][1];
}
