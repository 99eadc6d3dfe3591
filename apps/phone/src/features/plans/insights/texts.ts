import { defineTexts } from "../../../i18n/texts";

export const insightTexts = defineTexts("insights", {
  disclaimer: {
    en: "Not medical advice.",
    pt: "Não é orientação médica.",
    es: "No es consejo médico.",
  },
  empty: { en: "Nothing stands out", pt: "Nada fora do comum", es: "Nada que destacar" },
  emptyBody: {
    en: "Keep recording. A jump in load or a change of pace will show here.",
    pt: "Continue gravando. Um salto na carga ou uma mudança de ritmo aparece aqui.",
    es: "Sigue grabando. Aquí verás un salto de carga o un cambio de ritmo.",
  },
  repeatedPain: {
    en: "The pain keeps coming back",
    pt: "A dor continua voltando",
    es: "El dolor sigue volviendo",
  },
  repeatedPainBody: {
    en: "Shorter runs do not cure an injury. Have a clinician look at it.",
    pt: "Correr menos não cura uma lesão. Procure um profissional de saúde.",
    es: "Correr menos no cura una lesión. Que lo valore un profesional sanitario.",
  },
  loadJump: {
    en: "Your load has jumped",
    pt: "Sua carga deu um salto",
    es: "Tu carga ha dado un salto",
  },
  loadJumpBody: {
    en: "These seven days were much harder than the three weeks before. A few easy days let the body catch up.",
    pt: "Estes sete dias foram bem mais duros que as três semanas anteriores. Alguns dias leves ajudam o corpo a assimilar.",
    es: "Estos siete días fueron mucho más duros que las tres semanas previas. Unos días suaves ayudan a asimilarlo.",
  },
  easyTooFast: {
    en: "Your easy runs are too fast",
    pt: "Suas corridas leves estão rápidas demais",
    es: "Tus rodajes van demasiado rápido",
  },
  easyTooFastBody: {
    en: "Slowing them down leaves you fresher for the hard sessions.",
    pt: "Indo mais devagar, você chega melhor aos treinos fortes.",
    es: "Si aflojas, llegarás mejor a las sesiones duras.",
  },
  ready: {
    en: "On course for the race",
    pt: "No caminho certo para a prova",
    es: "Vas bien para la carrera",
  },
  readyBody: {
    en: "The work is in your legs. From here, rest gains you more than extra runs.",
    pt: "O trabalho está feito. Agora, descansar rende mais que treinar a mais.",
    es: "El trabajo está hecho. Ahora, descansar aporta más que correr de más.",
  },
  notReady: {
    en: "Short of the race's needs",
    pt: "Abaixo do que a prova pede",
    es: "Por debajo de lo que pide la carrera",
  },
  notReadyBody: {
    en: "Missed training cannot be crammed in. Plan a slower pace with walk breaks, or a later race.",
    pt: "Não dá para compensar treinos perdidos. Planeje um ritmo mais lento com caminhadas, ou uma prova mais adiante.",
    es: "Lo que falta no se recupera de golpe. Plantéate un ritmo más lento con tramos andando, o una carrera posterior.",
  },
  faster: {
    en: "You are getting faster",
    pt: "Seu ritmo está melhorando",
    es: "Tu ritmo está mejorando",
  },
  fasterBody: {
    en: "Your runs of the last two weeks were quicker than those of the two before.",
    pt: "As corridas das últimas duas semanas foram mais rápidas que as das duas anteriores.",
    es: "Tus carreras de las últimas dos semanas fueron más rápidas que las de las dos anteriores.",
  },
  slower: { en: "Your pace has eased", pt: "Seu ritmo caiu", es: "Tu ritmo ha bajado" },
  slowerBody: {
    en: "Longer runs, hills and heat all do this. So does tiredness.",
    pt: "Treinos mais longos, subidas e calor causam isso. O cansaço também.",
    es: "Pasa con tiradas más largas, cuestas y calor. También con el cansancio.",
  },
  painfulSessions: { en: "painful sessions", pt: "treinos com dor", es: "sesiones con dolor" },
  weekLoad: { en: "last 7 days", pt: "últimos 7 dias", es: "últimos 7 días" },
  usualLoad: { en: "usual week", pt: "semana comum", es: "semana habitual" },
  yourPace: { en: "your pace", pt: "seu ritmo", es: "tu ritmo" },
  easyLimit: { en: "fastest easy pace", pt: "limite do ritmo leve", es: "límite del ritmo suave" },
  sessionsDone: { en: "sessions done", pt: "treinos feitos", es: "sesiones hechas" },
  longest: { en: "longest run", pt: "maior corrida", es: "más larga" },
  needed: { en: "needed", pt: "necessário", es: "necesaria" },
  now: { en: "now", pt: "agora", es: "ahora" },
  before: { en: "before", pt: "antes", es: "antes" },
});

export const aiTexts = defineTexts("aiInsights", {
  badge: { en: "AI", pt: "IA", es: "IA" },
  title: { en: "AI insights", pt: "Análises por IA", es: "Análisis con IA" },
  consent: {
    en: "Sends your weekly training totals and your race's distance and countdown to Anthropic's language model. Never positions, names, cycle or mood. It cannot change your plan.",
    pt: "Envia seus totais semanais de treino, a distância da prova e os dias que faltam ao modelo de linguagem da Anthropic. Nunca posições, nomes, ciclo ou humor. Ele não altera seu plano.",
    es: "Envía tus totales semanales, la distancia de tu carrera y los días que faltan al modelo de lenguaje de Anthropic. Nunca posiciones, nombres, ciclo ni ánimo. No puede cambiar tu plan.",
  },
  nothingYet: {
    en: "AI cards appear once you have run.",
    pt: "Os cartões de IA aparecem depois que você correr.",
    es: "Las tarjetas de IA aparecen cuando hayas corrido.",
  },
  distanceM: { en: "Distance by week", pt: "Distância por semana", es: "Distancia por semana" },
  longestM: {
    en: "Longest run by week",
    pt: "Maior corrida por semana",
    es: "Carrera más larga por semana",
  },
  runCount: { en: "Runs by week", pt: "Corridas por semana", es: "Carreras por semana" },
  trainingLoad: { en: "Load by week", pt: "Carga por semana", es: "Carga por semana" },
});
