import { defineTexts } from "../../i18n/texts";

export const activityTexts = defineTexts("activities", {
  history: { en: "History", pt: "Histórico", es: "Historial" },
  record: { en: "Record", pt: "Gravar", es: "Grabar" },
  noActivities: {
    en: "No activities yet",
    pt: "Nenhuma atividade ainda",
    es: "Aún no hay actividades",
  },
  noActivitiesBody: {
    en: "Record your first run to claim cells.",
    pt: "Grave sua primeira corrida para conquistar células.",
    es: "Graba tu primera carrera para conquistar celdas.",
  },
  distance: { en: "distance", pt: "distância", es: "distancia" },
  moving: { en: "moving", pt: "movimento", es: "en marcha" },
  paused: { en: "paused", pt: "pausa", es: "en pausa" },
  pace: { en: "pace {{unit}}", pt: "ritmo {{unit}}", es: "ritmo {{unit}}" },
  climb: { en: "climb", pt: "subida", es: "desnivel" },
  splits: { en: "Splits", pt: "Parciais", es: "Parciales" },
  xp: { en: "+{{xp}} XP", pt: "+{{xp}} XP", es: "+{{xp}} XP" },
  cellOutcomes: {
    en: "{{captured}} captured · {{contested}} contested",
    pt: "Conquistadas: {{captured}} · disputadas: {{contested}}",
    es: "Conquistadas: {{captured}} · disputadas: {{contested}}",
  },
  noCells: {
    en: "No cells captured",
    pt: "Nenhuma célula conquistada",
    es: "Ninguna celda conquistada",
  },
  xpSum: {
    en: "{{distance}} XP for distance, {{cells}} XP for cells",
    pt: "{{distance}} XP pela distância, {{cells}} XP pelas células",
    es: "{{distance}} XP por distancia, {{cells}} XP por celdas",
  },
  xpRule: {
    en: "10 XP a kilometre, 2 XP a capture.",
    pt: "10 XP por quilômetro, 2 XP por conquista.",
    es: "10 XP por kilómetro, 2 XP por conquista.",
  },
  defended_one: {
    en: "{{count}} cell was already yours.",
    pt: "{{count}} célula já era sua.",
    es: "{{count}} celda ya era tuya.",
  },
  defended_other: {
    en: "{{count}} cells were already yours.",
    pt: "{{count}} células já eram suas.",
    es: "{{count}} celdas ya eran tuyas.",
  },
  private_one: {
    en: "{{count}} cell is private: only you see it.",
    pt: "{{count}} célula é privada: só você a vê.",
    es: "{{count}} celda es privada: solo tú la ves.",
  },
  private_other: {
    en: "{{count}} cells are private: only you see them.",
    pt: "{{count}} células são privadas: só você as vê.",
    es: "{{count}} celdas son privadas: solo tú las ves.",
  },
  estimate: {
    en: "Cells are an estimate until this has synced.",
    pt: "As células são uma estimativa até a sincronização.",
    es: "Las celdas son una estimación hasta que se sincronice.",
  },
  flagged: { en: "Flagged", pt: "Sinalizada", es: "Señalada" },
  rejected: { en: "Rejected", pt: "Rejeitada", es: "Rechazada" },
  flaggedTitle: {
    en: "This activity scores nothing for now",
    pt: "Esta atividade não pontua por enquanto",
    es: "Esta actividad no puntúa por ahora",
  },
  rejectedTitle: {
    en: "A moderator rejected this activity, so it scores nothing",
    pt: "Um moderador rejeitou esta atividade, por isso ela não pontua",
    es: "Un moderador rechazó esta actividad, así que no puntúa",
  },
  mockedLocation: {
    en: "Its positions came from a mock location app.",
    pt: "As posições vieram de um app de localização falsa.",
    es: "Sus posiciones vienen de una app de ubicación simulada.",
  },
  vehicleSpeed: {
    en: "One kilometre is too fast to be on foot. Trim that part or change the sport.",
    pt: "Um quilômetro é rápido demais para ser a pé. Corte esse trecho ou mude o esporte.",
    es: "Un kilómetro es demasiado rápido para ser a pie. Recorta esa parte o cambia el deporte.",
  },
  details: { en: "Name and sport", pt: "Nome e esporte", es: "Nombre y deporte" },
  name: { en: "Name", pt: "Nome", es: "Nombre" },
  sport: { en: "Sport", pt: "Esporte", es: "Deporte" },
  deleteActivity: { en: "Delete activity", pt: "Excluir atividade", es: "Eliminar actividad" },
  deleteQuestion: {
    en: "Delete this activity?",
    pt: "Excluir esta atividade?",
    es: "¿Eliminar esta actividad?",
  },
  deleteWarning: {
    en: "Its XP and its share of cells go with it.",
    pt: "O XP e a parte dela nas células também somem.",
    es: "Sus XP y su parte de las celdas se van con ella.",
  },
  deleted: {
    en: "This activity has been deleted",
    pt: "Esta atividade foi excluída",
    es: "Esta actividad se ha eliminado",
  },
  trim: { en: "Trim the ends", pt: "Cortar as pontas", es: "Recortar extremos" },
  remove: { en: "Delete a stretch", pt: "Excluir um trecho", es: "Eliminar un tramo" },
  fromHandle: {
    en: "Start of the selection",
    pt: "Início da seleção",
    es: "Inicio de la selección",
  },
  toHandle: { en: "End of the selection", pt: "Fim da seleção", es: "Fin de la selección" },
  keeping: {
    en: "Keeping {{from}} to {{to}}",
    pt: "Mantendo de {{from}} a {{to}}",
    es: "Se conserva de {{from}} a {{to}}",
  },
  removing: {
    en: "Deleting {{from}} to {{to}}",
    pt: "Excluindo de {{from}} a {{to}}",
    es: "Se elimina de {{from}} a {{to}}",
  },
  restore: { en: "Restore original", pt: "Restaurar original", es: "Restaurar original" },
  apply: { en: "Apply", pt: "Aplicar", es: "Aplicar" },
});
