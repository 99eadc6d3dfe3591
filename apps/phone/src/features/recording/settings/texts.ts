import type { RunMetric } from "@stomp/contract/recording/preferences";
import { defineTexts } from "../../../i18n/texts";

export const runSettingsTexts = defineTexts("runSettings", {
  autoPause: { en: "Auto-pause", pt: "Pausa automática", es: "Pausa automática" },
  autoPauseDetail: {
    en: "Stops the clock while you stand still outdoors",
    pt: "Para o tempo quando você fica parado ao ar livre",
    es: "Detiene el tiempo cuando te paras al aire libre",
  },
  fromNextRecording: {
    en: "A change applies from the next recording",
    pt: "A mudança vale a partir da próxima gravação",
    es: "El cambio se aplica desde la próxima grabación",
  },
  voiceCues: { en: "Voice cues", pt: "Avisos de voz", es: "Avisos de voz" },
  voiceCuesDetail: {
    en: "Distance, pace, pauses, laps and cells",
    pt: "Distância, ritmo, pausas, voltas e células",
    es: "Distancia, ritmo, pausas, vueltas y celdas",
  },
  countdown: { en: "Countdown", pt: "Contagem regressiva", es: "Cuenta atrás" },
  countdownDetail: {
    en: "Five seconds to get ready",
    pt: "Cinco segundos para se preparar",
    es: "Cinco segundos para prepararte",
  },
  keepAwake: {
    en: "Keep the screen on",
    pt: "Manter a tela ligada",
    es: "Mantener la pantalla encendida",
  },
  keepAwakeDetail: { en: "Uses more battery", pt: "Gasta mais bateria", es: "Gasta más batería" },
  figures: { en: "Figures on screen", pt: "Dados na tela", es: "Datos en pantalla" },
  figuresHint: {
    en: "Up to {{max}}. The first one is shown large.",
    pt: "Até {{max}}. O primeiro aparece em destaque.",
    es: "Hasta {{max}}. El primero se ve en grande.",
  },
  moreFigures: { en: "More figures", pt: "Mais dados", es: "Más datos" },
  moveUp: { en: "Move up: {{name}}", pt: "Subir: {{name}}", es: "Subir: {{name}}" },
  hide: { en: "Hide: {{name}}", pt: "Ocultar: {{name}}", es: "Ocultar: {{name}}" },
  show: { en: "Show: {{name}}", pt: "Mostrar: {{name}}", es: "Mostrar: {{name}}" },
  strap: { en: "Heart-rate strap", pt: "Cinta cardíaca", es: "Banda de pulso" },
  notPaired: { en: "Not paired", pt: "Não pareada", es: "Sin vincular" },
  pairTitle: { en: "Record your heart rate", pt: "Grave seus batimentos", es: "Registra tu pulso" },
  pairBody: {
    en: "Put on a Bluetooth strap and wet its contacts, so that it wakes up.",
    pt: "Vista uma cinta Bluetooth e molhe os contatos para ativá-la.",
    es: "Ponte una banda Bluetooth y humedece los contactos para activarla.",
  },
  search: { en: "Search for straps", pt: "Procurar cintas", es: "Buscar bandas" },
  searching: { en: "Searching nearby", pt: "Procurando por perto", es: "Buscando cerca" },
  connecting: { en: "Waiting for the strap", pt: "Aguardando a cinta", es: "Esperando la banda" },
  beatsAMinute: { en: "beats a minute", pt: "batimentos por minuto", es: "latidos por minuto" },
  pairedHint: {
    en: "It connects by itself whenever you record.",
    pt: "Ela se conecta sozinha sempre que você grava.",
    es: "Se conecta sola cada vez que grabas.",
  },
  forget: { en: "Forget this strap", pt: "Esquecer esta cinta", es: "Olvidar esta banda" },
  bluetoothDenied: {
    en: "Stomp may not use Bluetooth",
    pt: "O Stomp não pode usar o Bluetooth",
    es: "Stomp no puede usar Bluetooth",
  },
  bluetoothOff: {
    en: "Switch Bluetooth on and search again",
    pt: "Ligue o Bluetooth e procure de novo",
    es: "Activa Bluetooth y busca de nuevo",
  },
});

export const metricNames = defineTexts<RunMetric>("runMetrics", {
  distance: { en: "Distance", pt: "Distância", es: "Distancia" },
  movingTime: { en: "Moving time", pt: "Tempo em movimento", es: "Tiempo en marcha" },
  averageTempo: { en: "Average pace", pt: "Ritmo médio", es: "Ritmo medio" },
  currentTempo: { en: "Current pace", pt: "Ritmo atual", es: "Ritmo actual" },
  cadence: { en: "Cadence", pt: "Cadência", es: "Cadencia" },
  heartRate: { en: "Heart rate", pt: "Frequência cardíaca", es: "Frecuencia cardíaca" },
  climb: { en: "Climb", pt: "Subida", es: "Desnivel" },
  steps: { en: "Steps", pt: "Passos", es: "Pasos" },
  lapDistance: { en: "Lap distance", pt: "Distância da volta", es: "Distancia de vuelta" },
  lapTime: { en: "Lap time", pt: "Tempo da volta", es: "Tiempo de vuelta" },
  lapTempo: { en: "Lap pace", pt: "Ritmo da volta", es: "Ritmo de vuelta" },
});

export const speedNames = defineTexts("rideMetrics", {
  averageTempo: { en: "Average speed", pt: "Velocidade média", es: "Velocidad media" },
  currentTempo: { en: "Current speed", pt: "Velocidade atual", es: "Velocidad actual" },
  lapTempo: { en: "Lap speed", pt: "Velocidade da volta", es: "Velocidad de vuelta" },
});
