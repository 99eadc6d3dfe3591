import { defineTexts } from "../../i18n/texts";

export const achievementTexts = defineTexts("achievements", {
  title: { en: "Achievements", pt: "Conquistas", es: "Logros" },
  unlocked: { en: "Unlocked", pt: "Desbloqueadas", es: "Desbloqueados" },
  locked: { en: "Within reach", pt: "Ao seu alcance", es: "A tu alcance" },
  ofAll: { en: "of {{total}}", pt: "de {{total}}", es: "de {{total}}" },
  notice_one: {
    en: "Achievement unlocked",
    pt: "Conquista desbloqueada",
    es: "Logro desbloqueado",
  },
  notice_other: {
    en: "{{count}} achievements unlocked",
    pt: "{{count}} conquistas desbloqueadas",
    es: "{{count}} logros desbloqueados",
  },

  firstStomp: { en: "First stomp", pt: "Primeira pisada", es: "Primera pisada" },
  regular: { en: "Regular", pt: "De casa", es: "Habitual" },
  devoted: { en: "Devoted", pt: "Dedicação", es: "Constancia" },
  unstoppable: { en: "Unstoppable", pt: "Imparável", es: "Imparable" },
  flagPlanted: { en: "Flag planted", pt: "Bandeira fincada", es: "Bandera plantada" },
  landowner: { en: "Landowner", pt: "Terra própria", es: "Terrateniente" },
  mayor: { en: "Keys to the city", pt: "Chave da cidade", es: "Llaves de la ciudad" },
  empire: { en: "Empire", pt: "Império", es: "Imperio" },
  raid: { en: "Raid", pt: "Investida", es: "Incursión" },
  landslide: { en: "Landslide", pt: "Avalanche", es: "Avalancha" },
  highFive: { en: "High five", pt: "Toca aqui", es: "Choca esos cinco" },
  perfectTen: { en: "Perfect ten", pt: "Nota dez", es: "De diez" },
  halfMarathon: { en: "Half marathon", pt: "Meia maratona", es: "Media maratón" },
  marathon: { en: "Marathon", pt: "Maratona", es: "Maratón" },
  dayTrip: { en: "Day trip", pt: "Bate e volta", es: "Excursión" },
  granFondo: { en: "Gran fondo", pt: "Gran fondo", es: "Gran fondo" },
  outOfTown: { en: "Out of town", pt: "Pé na estrada", es: "En camino" },
  crossCountry: { en: "Cross-country", pt: "Travessia", es: "Travesía" },
  longHaul: { en: "Long haul", pt: "Longo curso", es: "Largo recorrido" },
  hillSeeker: { en: "Hill seeker", pt: "Caça-ladeiras", es: "Cazacuestas" },
  everest: { en: "Everest", pt: "Everest", es: "Everest" },
  spark: { en: "Spark", pt: "Faísca", es: "Chispa" },
  fullWeek: { en: "Full week", pt: "Semana cheia", es: "Semana completa" },
  onFire: { en: "On fire", pt: "Pegando fogo", es: "En llamas" },
  eternalFlame: { en: "Eternal flame", pt: "Chama eterna", es: "Llama eterna" },
  recruit: { en: "Recruit", pt: "Recruta", es: "Recluta" },
  agent: { en: "Agent", pt: "Agente", es: "Agente" },
  veteran: { en: "Old hand", pt: "Velha guarda", es: "Vieja guardia" },
  risingStar: { en: "Rising star", pt: "Revelação", es: "Revelación" },
  promoted: { en: "Promoted", pt: "Subiu de divisão", es: "Ascenso" },
});

/** What an achievement asks for, by the feat that measures it. */
export const featTexts = defineTexts("feats", {
  activityCount_one: {
    en: "Record an activity",
    pt: "Grave uma atividade",
    es: "Graba una actividad",
  },
  activityCount_other: {
    en: "Record {{amount}} activities",
    pt: "Grave {{amount}} atividades",
    es: "Graba {{amount}} actividades",
  },
  captureCount_one: { en: "Capture a cell", pt: "Capture uma célula", es: "Captura una celda" },
  captureCount_other: {
    en: "Capture {{amount}} cells in all",
    pt: "Capture {{amount}} células no total",
    es: "Captura {{amount}} celdas en total",
  },
  mostCaptures: {
    en: "Capture {{amount}} cells in one go",
    pt: "Capture {{amount}} células de uma vez",
    es: "Captura {{amount}} celdas de una vez",
  },
  longestOnFootM: {
    en: "Go {{amount}} on foot in one go",
    pt: "Faça {{amount}} a pé de uma vez",
    es: "Haz {{amount}} a pie de una vez",
  },
  longestRideM: {
    en: "Ride {{amount}} in one go",
    pt: "Pedale {{amount}} de uma vez",
    es: "Pedalea {{amount}} de una vez",
  },
  distanceM: {
    en: "Cover {{amount}} in all",
    pt: "Percorra {{amount}} no total",
    es: "Recorre {{amount}} en total",
  },
  ascentM: {
    en: "Climb {{amount}} in all",
    pt: "Suba {{amount}} no total",
    es: "Sube {{amount}} en total",
  },
  streakDays: {
    en: "Be active {{amount}} days in a row",
    pt: "Tenha {{amount}} dias ativos seguidos",
    es: "Encadena {{amount}} días activos",
  },
  missionCount_one: { en: "Complete a mission", pt: "Cumpra uma missão", es: "Cumple una misión" },
  missionCount_other: {
    en: "Complete {{amount}} missions",
    pt: "Cumpra {{amount}} missões",
    es: "Cumple {{amount}} misiones",
  },
  peakLevel: {
    en: "Reach level {{amount}}",
    pt: "Chegue ao nível {{amount}}",
    es: "Llega al nivel {{amount}}",
  },
});
