import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const routeTexts = defineTexts("routes", {
  title: { en: "Routes", pt: "Rotas", es: "Rutas" },
  nearby: { en: "Nearby", pt: "Por perto", es: "Cerca" },
  mine: { en: "Mine", pt: "Minhas", es: "Mías" },
  count_one: {
    en: "{{count}} route nearby",
    pt: "{{count}} rota por perto",
    es: "{{count}} ruta cerca",
  },
  count_other: {
    en: "{{count}} routes nearby",
    pt: "{{count}} rotas por perto",
    es: "{{count}} rutas cerca",
  },
  noneNearby: {
    en: "No routes around here yet",
    pt: "Ainda não há rotas por aqui",
    es: "Aún no hay rutas por aquí",
  },
  noneOfMine: {
    en: "You have no routes yet",
    pt: "Você ainda não tem rotas",
    es: "Aún no tienes rutas",
  },
  noneBody: {
    en: "Open one of your activities and publish it as a route.",
    pt: "Abra uma das suas atividades e publique-a como rota.",
    es: "Abre una de tus actividades y publícala como ruta.",
  },
  openHistory: { en: "Open History", pt: "Abrir histórico", es: "Abrir historial" },
  noPlace: { en: "Where are you?", pt: "Onde você está?", es: "¿Dónde estás?" },
  noPlaceBody: {
    en: "Routes are found around you, or around where you last recorded.",
    pt: "As rotas são buscadas perto de você ou de onde gravou por último.",
    es: "Las rutas se buscan cerca de ti o de donde grabaste por última vez.",
  },
  locate: { en: "Use my location", pt: "Usar minha localização", es: "Usar mi ubicación" },
  away: { en: "{{distance}} away", pt: "a {{distance}}", es: "a {{distance}}" },
  climb: { en: "climb", pt: "subida", es: "desnivel" },
  withClimb: {
    en: "{{distance}} · {{climb}} climb",
    pt: "{{distance}} · {{climb}} de subida",
    es: "{{distance}} · {{climb}} de desnivel",
  },
  ratings_one: { en: "{{count}} rating", pt: "{{count}} avaliação", es: "{{count}} valoración" },
  ratings_other: {
    en: "{{count}} ratings",
    pt: "{{count}} avaliações",
    es: "{{count}} valoraciones",
  },
  rated: {
    en: "Rated {{rating}} of 5",
    pt: "Nota {{rating}} de 5",
    es: "Valorada con {{rating}} de 5",
  },
  cellsCrossed: { en: "cells crossed", pt: "células no caminho", es: "celdas que cruza" },
  by: { en: "Route by {{name}}", pt: "Rota de {{name}}", es: "Ruta de {{name}}" },
  yours: {
    en: "Your route, as others see it",
    pt: "Sua rota, como os outros a veem",
    es: "Tu ruta, como la ven los demás",
  },
  private: {
    en: "Only you see this route",
    pt: "Só você vê esta rota",
    es: "Solo tú ves esta ruta",
  },
  rate: { en: "Rate this route", pt: "Avalie esta rota", es: "Valora esta ruta" },
  yourRating: { en: "Your rating", pt: "Sua avaliação", es: "Tu valoración" },
  stars_one: { en: "{{count}} star", pt: "{{count}} estrela", es: "{{count}} estrella" },
  stars_other: { en: "{{count}} stars", pt: "{{count}} estrelas", es: "{{count}} estrellas" },
  start: { en: "Start this route", pt: "Começar", es: "Empezar" },
  sport: { en: "Sport", pt: "Esporte", es: "Deporte" },
  offCourse: { en: "You're off course", pt: "Você saiu da rota", es: "Te has salido de la ruta" },
  backOnCourse: { en: "Back on course", pt: "De volta à rota", es: "De vuelta en la ruta" },
  gap: {
    en: "The route is {{distance}} away.",
    pt: "A rota está a {{distance}}.",
    es: "La ruta está a {{distance}}.",
  },
  delete: { en: "Delete route", pt: "Excluir rota", es: "Eliminar ruta" },
  deleteQuestion: {
    en: "Delete this route and its ratings?",
    pt: "Excluir esta rota e suas avaliações?",
    es: "¿Eliminar esta ruta y sus valoraciones?",
  },
  publishAs: { en: "Publish as a route", pt: "Publicar como rota", es: "Publicar como ruta" },
  publish: { en: "Publish", pt: "Publicar", es: "Publicar" },
  published: {
    en: "Your route is on the map.",
    pt: "Sua rota está no mapa.",
    es: "Tu ruta ya está en el mapa.",
  },
  name: { en: "Route name", pt: "Nome da rota", es: "Nombre de la ruta" },
  publishNote: {
    en: "Anyone nearby can find and rate it. Your private zones, your times and the date are left out. Your name shows only if it shows in rankings.",
    pt: "Qualquer pessoa por perto poderá encontrá-la e avaliá-la. Suas zonas privadas, seus tempos e a data ficam de fora. Seu nome só aparece se aparecer nos rankings.",
    es: "Cualquiera que esté cerca podrá encontrarla y valorarla. Tus zonas privadas, tus tiempos y la fecha quedan fuera. Tu nombre solo sale si sale en la clasificación.",
  },
});

defineRefusals("routeRefusals", {
  ROUTE_TOO_SHORT: {
    en: "A route needs at least 500 m. When you publish one, your private zones don't count.",
    pt: "Uma rota precisa de pelo menos 500 m. Ao publicar, suas zonas privadas não contam.",
    es: "Una ruta necesita al menos 500 m. Al publicarla, tus zonas privadas no cuentan.",
  },
  ROUTE_TOO_LONG: {
    en: "A route can be at most 300 km long.",
    pt: "Uma rota pode ter no máximo 300 km.",
    es: "Una ruta puede medir 300 km como mucho.",
  },
  NOT_A_ROUTE: {
    en: "Only an outdoor activity that counts can become a route.",
    pt: "Só uma atividade válida ao ar livre pode virar rota.",
    es: "Solo una actividad válida al aire libre puede ser una ruta.",
  },
});
