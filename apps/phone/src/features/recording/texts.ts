import { defineTexts } from "../../i18n/texts";

export const recordingTexts = defineTexts("recording", {
  ready: {
    en: "Ready when you are",
    pt: "Pronto quando você estiver",
    es: "Listo cuando tú lo estés",
  },
  readyBody: {
    en: "Stomp uses your location to measure your route and capture its cells.",
    pt: "O Stomp usa sua localização para medir o percurso e conquistar células.",
    es: "Stomp usa tu ubicación para medir tu ruta y conquistar sus celdas.",
  },
  start: { en: "Start", pt: "Iniciar", es: "Empezar" },
  pause: { en: "Pause", pt: "Pausar", es: "Pausar" },
  resume: { en: "Resume", pt: "Retomar", es: "Reanudar" },
  finish: { en: "Finish", pt: "Concluir", es: "Terminar" },
  lock: { en: "Lock", pt: "Travar", es: "Bloquear" },
  holdToUnlock: {
    en: "Hold to unlock",
    pt: "Segure para destravar",
    es: "Mantén para desbloquear",
  },
  paused: { en: "Paused", pt: "Pausado", es: "En pausa" },
  autoPaused: {
    en: "Paused while you stand still",
    pt: "Pausado enquanto você está parado",
    es: "En pausa mientras no te mueves",
  },
  km: { en: "kilometres", pt: "quilômetros", es: "kilómetros" },
  mi: { en: "miles", pt: "milhas", es: "millas" },
  movingTime: { en: "moving time", pt: "em movimento", es: "en marcha" },
  climb: { en: "climb", pt: "subida", es: "desnivel" },
  captured_one: { en: "{{count}} cell", pt: "{{count}} célula", es: "{{count}} celda" },
  captured_other: { en: "{{count}} cells", pt: "{{count}} células", es: "{{count}} celdas" },
  gpsSearching: { en: "Finding GPS", pt: "Buscando GPS", es: "Buscando GPS" },
  gpsGood: { en: "GPS good", pt: "GPS bom", es: "GPS bueno" },
  gpsWeak: { en: "GPS weak", pt: "GPS fraco", es: "GPS débil" },
  denied: {
    en: "Location is off for Stomp",
    pt: "A localização está desligada para o Stomp",
    es: "Stomp no tiene acceso a la ubicación",
  },
  deniedBody: {
    en: "Outdoor sports and cells need it.",
    pt: "Os esportes ao ar livre e as células precisam dela.",
    es: "Los deportes al aire libre y las celdas la necesitan.",
  },
  foregroundOnly: {
    en: "Tracking may stop when the screen locks",
    pt: "A gravação pode parar com a tela bloqueada",
    es: "La grabación puede parar al bloquear la pantalla",
  },
  allowAlways: { en: "Allow all the time", pt: "Permitir sempre", es: "Permitir siempre" },
  noticeTitle: { en: "Stomp is recording", pt: "O Stomp está gravando", es: "Stomp está grabando" },
  noticeBody: {
    en: "Open the app to pause or finish.",
    pt: "Abra o app para pausar ou concluir.",
    es: "Abre la app para pausar o terminar.",
  },
  inProgress: {
    en: "Recording in progress",
    pt: "Gravação em andamento",
    es: "Grabación en curso",
  },
  unsaved: {
    en: "This activity is not saved yet",
    pt: "Esta atividade ainda não foi salva",
    es: "Esta actividad aún no se ha guardado",
  },
  summary: { en: "Summary", pt: "Resumo", es: "Resumen" },
  nothingRecorded: {
    en: "No position was recorded, so there is nothing to save",
    pt: "Nenhuma posição foi gravada, então não há o que salvar",
    es: "No se grabó ninguna posición, así que no hay nada que guardar",
  },
  discardQuestion: {
    en: "Discard this activity for good?",
    pt: "Descartar esta atividade de vez?",
    es: "¿Descartar esta actividad para siempre?",
  },
  zonesTitle: {
    en: "Your start and finish stay private",
    pt: "Sua partida e sua chegada ficam privadas",
    es: "Tu salida y tu llegada quedan en privado",
  },
  zonesBody: {
    en: "Saving draws a private zone around each. Cells inside show only to you and capture nothing. Someone who studies many of your runs could still find your street.",
    pt: "Ao salvar, cada uma ganha uma zona privada. As células dentro dela só aparecem para você e não são conquistadas. Quem estudar muitas corridas suas ainda pode achar sua rua.",
    es: "Al guardar se crea una zona privada en cada una. Sus celdas solo las ves tú y no se conquistan. Quien estudie muchas de tus carreras aún podría encontrar tu calle.",
  },
});
