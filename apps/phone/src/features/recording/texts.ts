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
  carryPhone: {
    en: "Keep the phone on you, so that it can count your steps.",
    pt: "Leve o celular com você para que ele conte seus passos.",
    es: "Lleva el teléfono encima para que cuente tus pasos.",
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
  lap: { en: "Lap", pt: "Volta", es: "Vuelta" },
  settings: { en: "Recording settings", pt: "Ajustes de gravação", es: "Ajustes de grabación" },
  recording: { en: "Recording", pt: "Gravando", es: "Grabando" },
  notSaved: { en: "Not saved", pt: "Não salva", es: "Sin guardar" },
  backToRecording: {
    en: "Back to the recording",
    pt: "Voltar à gravação",
    es: "Volver a la grabación",
  },
  captured_one: { en: "{{count}} cell", pt: "{{count}} célula", es: "{{count}} celda" },
  captured_other: { en: "{{count}} cells", pt: "{{count}} células", es: "{{count}} celdas" },
  gpsSearching: { en: "Finding GPS", pt: "Buscando GPS", es: "Buscando GPS" },
  gpsGood: { en: "GPS good", pt: "GPS bom", es: "GPS bueno" },
  gpsWeak: { en: "GPS weak", pt: "GPS fraco", es: "GPS débil" },
  gpsSilent: { en: "No GPS", pt: "Sem GPS", es: "Sin GPS" },
  approximate: {
    en: "Stomp gets only your approximate location",
    pt: "O Stomp só recebe sua localização aproximada",
    es: "Stomp solo recibe tu ubicación aproximada",
  },
  approximateBody: {
    en: "That is too rough to measure a route. Switch on precise location.",
    pt: "Ela não basta para medir um percurso. Ative a localização precisa.",
    es: "No basta para medir una ruta. Activa la ubicación precisa.",
  },
  storageFull: {
    en: "The phone’s storage is full",
    pt: "Celular sem espaço",
    es: "Teléfono sin espacio",
  },
  storageFullBody: {
    en: "Free some space without closing Stomp. Nothing is lost while it stays open.",
    pt: "Libere espaço sem fechar o Stomp e nada se perde.",
    es: "Libera espacio sin cerrar Stomp y no perderás nada.",
  },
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
  goOn: { en: "Go on recording", pt: "Continuar gravando", es: "Seguir grabando" },
  limitReached: {
    en: "This recording reached the limit of 250,000 points",
    pt: "Esta gravação chegou ao limite de 250.000 pontos",
    es: "Esta grabación llegó al límite de 250.000 puntos",
  },
  limitReachedBody: {
    en: "Save it and start a new one to go on.",
    pt: "Salve-a e inicie outra para continuar.",
    es: "Guárdala y empieza otra para seguir.",
  },
  correctDistance: {
    en: "Correct the distance",
    pt: "Corrigir a distância",
    es: "Corregir la distancia",
  },
  correctDistanceHint: {
    en: "Enter what the treadmill shows, and Stomp learns your stride for next time.",
    pt: "Informe o que a esteira mostra, e o Stomp aprende sua passada para a próxima vez.",
    es: "Indica lo que marca la cinta y Stomp aprenderá tu zancada para la próxima vez.",
  },
  treadmillDistance: {
    en: "Distance in {{unit}}",
    pt: "Distância em {{unit}}",
    es: "Distancia en {{unit}}",
  },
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
