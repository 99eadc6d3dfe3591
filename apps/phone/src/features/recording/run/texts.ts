import { defineTexts } from "../../../i18n/texts";

export const runTexts = defineTexts("runScreen", {
  startNow: { en: "Start now", pt: "Iniciar agora", es: "Empezar ya" },
  km: { en: "kilometres", pt: "quilômetros", es: "kilómetros" },
  mi: { en: "miles", pt: "milhas", es: "millas" },
  movingTime: { en: "moving time", pt: "em movimento", es: "en marcha" },
  climb: { en: "climb", pt: "subida", es: "desnivel" },
  cadence: { en: "cadence", pt: "cadência", es: "cadencia" },
  heartRate: { en: "heart rate", pt: "batimentos", es: "pulso" },
  steps: { en: "steps", pt: "passos", es: "pasos" },
  now: { en: "{{figure}} now", pt: "{{figure}} agora", es: "{{figure}} ahora" },
  inLap: { en: "lap {{figure}}", pt: "{{figure}} na volta", es: "{{figure}} de vuelta" },
  lapTime: { en: "lap time", pt: "tempo da volta", es: "tiempo de vuelta" },
  lapNumber: { en: "Lap {{number}}", pt: "Volta {{number}}", es: "Vuelta {{number}}" },
  takesCell: {
    en: "{{distance}} more takes this cell",
    pt: "Mais {{distance}} e esta célula é sua",
    es: "{{distance}} más y esta celda es tuya",
  },
  gpsSilent: {
    en: "The GPS has gone silent",
    pt: "O GPS parou de responder",
    es: "El GPS no responde",
  },
  gpsSilentBody: {
    en: "Check that location is on and the sky is in view. Recording goes on when it is back.",
    pt: "Confira se a localização está ligada e vá a céu aberto. A gravação continua quando ele voltar.",
    es: "Comprueba que la ubicación esté activada y sal a cielo abierto. La grabación sigue cuando vuelva.",
  },
  noSteps: {
    en: "Stomp cannot count your steps",
    pt: "O Stomp não consegue contar seus passos",
    es: "Stomp no puede contar tus pasos",
  },
  noStepsBody: {
    en: "Time still counts. Enter the distance at the finish.",
    pt: "O tempo continua contando. Informe a distância ao concluir.",
    es: "El tiempo sigue contando. Indica la distancia al terminar.",
  },
});
