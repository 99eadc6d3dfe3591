import { defineTexts } from "../../../i18n/texts";

export const sessionTexts = defineTexts("planSession", {
  walkRun: { en: "Walk-run", pt: "Caminha e corre", es: "Caminar y correr" },
  easy: { en: "Easy run", pt: "Corrida leve", es: "Rodaje suave" },
  long: { en: "Long run", pt: "Longão", es: "Tirada larga" },
  tempo: { en: "Tempo run", pt: "Treino de ritmo", es: "Ritmo controlado" },
  intervals: { en: "Intervals", pt: "Tiros", es: "Series" },
  race: { en: "Race day", pt: "Dia da prova", es: "Día de la carrera" },
  walkRunAim: {
    en: "Run slowly enough to talk, and walk briskly in between.",
    pt: "Corra devagar a ponto de conversar, e caminhe firme nos intervalos.",
    es: "Corre tan despacio que puedas hablar, y camina a buen paso entre medias.",
  },
  easyAim: {
    en: "Relaxed all the way. You should be able to speak in whole sentences.",
    pt: "Solto do início ao fim. Você deve conseguir falar frases inteiras.",
    es: "Relajado de principio a fin. Deberías poder decir frases enteras.",
  },
  longAim: {
    en: "Time on your feet builds endurance. Start slowly, and take water beyond an hour.",
    pt: "O tempo correndo cria resistência. Comece devagar e leve água se passar de uma hora.",
    es: "El tiempo en marcha da resistencia. Empieza despacio y lleva agua si pasas de una hora.",
  },
  tempoAim: {
    en: "Comfortably hard and even: a few words at a time, no more.",
    pt: "Forte, controlado e constante: só dá para falar poucas palavras.",
    es: "Exigente, controlado y constante: solo unas palabras cada vez.",
  },
  intervalsAim: {
    en: "Fast but not a sprint. The last repeat should match the first.",
    pt: "Rápido, sem ser no máximo. O último tiro deve igualar o primeiro.",
    es: "Rápido, sin esprintar. La última serie debe igualar la primera.",
  },
  raceAim: {
    en: "Start a little slower than feels right, and try nothing new.",
    pt: "Largue um pouco mais devagar do que dá vontade, e não teste nada novo.",
    es: "Sal algo más despacio de lo que pide el cuerpo, y no estrenes nada.",
  },
  todo: { en: "To do", pt: "A fazer", es: "Pendiente" },
  done: { en: "Done", pt: "Feito", es: "Hecha" },
  missed: { en: "Missed", pt: "Perdido", es: "Perdida" },
  pain: { en: "Pain", pt: "Dor", es: "Dolor" },
  howDidItGo: { en: "How did it go?", pt: "Como foi?", es: "¿Cómo fue?" },
  markedPain: {
    en: "The next seven days are 30% shorter.",
    pt: "Os próximos sete dias ficam 30% mais curtos.",
    es: "Los próximos siete días son un 30 % más cortos.",
  },
  reduced: {
    en: "30% shorter after pain",
    pt: "30% mais curto após dor",
    es: "Un 30 % más corta por dolor",
  },
  movedTo: { en: "Moved to {{day}}", pt: "Passou para {{day}}", es: "Pasa al {{day}}" },
  movedFrom: { en: "Moved from {{day}}", pt: "Veio de {{day}}", es: "Viene del {{day}}" },
  dropped: {
    en: "Dropped. Carry on with the plan.",
    pt: "Descartado. Siga com o plano.",
    es: "Descartada. Sigue con el plan.",
  },
  yourRun: { en: "Your run", pt: "Sua corrida", es: "Tu carrera" },
  start: { en: "Start session", pt: "Iniciar treino", es: "Empezar sesión" },
  treadmill: { en: "Start on a treadmill", pt: "Iniciar na esteira", es: "Empezar en la cinta" },
  conquest: {
    en: "Make it a conquest",
    pt: "Transformar em conquista",
    es: "Convertirla en conquista",
  },
  conquestDetail: {
    en: "The route of this length that takes the most cells",
    pt: "A rota desta distância que toma mais células",
    es: "La ruta de esta distancia que toma más celdas",
  },
  gone: {
    en: "This session is no longer in your plan",
    pt: "Este treino não está mais no seu plano",
    es: "Esta sesión ya no está en tu plan",
  },
  minutes: { en: "{{minutes}} min", pt: "{{minutes}} min", es: "{{minutes}} min" },
  between: { en: "Between repeats", pt: "Entre as repetições", es: "Entre repeticiones" },
});

export const stepTexts = defineTexts("planStep", {
  warmUp: { en: "Warm up", pt: "Aquecer", es: "Calienta" },
  easy: { en: "Run easy", pt: "Correr leve", es: "Corre suave" },
  tempo: { en: "Tempo", pt: "Ritmo forte", es: "Ritmo vivo" },
  fast: { en: "Run fast", pt: "Correr rápido", es: "Corre rápido" },
  recover: { en: "Jog to recover", pt: "Trotar para recuperar", es: "Trota para recuperar" },
  coolDown: { en: "Cool down", pt: "Desaquecer", es: "Enfría" },
  run: { en: "Run", pt: "Correr", es: "Corre" },
  walk: { en: "Walk", pt: "Caminhar", es: "Camina" },
  race: { en: "Race", pt: "Prova", es: "Carrera" },
});
