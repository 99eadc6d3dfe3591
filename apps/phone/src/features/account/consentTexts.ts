import { defineTexts } from "../../i18n/texts";

export const consentTexts = defineTexts("consent", {
  title: {
    en: "You decide what's shared",
    pt: "Você decide o que compartilhar",
    es: "Tú decides qué compartir",
  },
  intro: {
    en: "Everything is off to begin with. You can change each of these at any time.",
    pt: "Tudo começa desligado. Você pode mudar cada opção quando quiser.",
    es: "Todo empieza desactivado. Puedes cambiar cada opción cuando quieras.",
  },
  publicProfile: { en: "Public profile", pt: "Perfil público", es: "Perfil público" },
  publicProfileDetail: {
    en: "Others can see your profile and follow you without asking.",
    pt: "Outros podem ver seu perfil e seguir você sem pedir.",
    es: "Otros pueden ver tu perfil y seguirte sin pedirlo.",
  },
  social: { en: "Feed and friends", pt: "Feed e amigos", es: "Muro y amigos" },
  socialDetail: {
    en: "Posts, messages, groups and events, under your name.",
    pt: "Publicações, mensagens, grupos e eventos, com seu nome.",
    es: "Publicaciones, mensajes, grupos y eventos, con tu nombre.",
  },
  rankingVisible: {
    en: "Name in rankings and on the map",
    pt: "Nome nos rankings e no mapa",
    es: "Nombre en clasificaciones y mapa",
  },
  rankingVisibleDetail: {
    en: "While this is off, others see only “Athlete”.",
    pt: "Enquanto estiver desligado, os outros veem só “Atleta”.",
    es: "Mientras esté desactivado, los demás solo ven “Atleta”.",
  },
  shownName: {
    en: "The name that others see",
    pt: "O nome que os outros veem",
    es: "El nombre que ven los demás",
  },
  healthSync: { en: "Health sync", pt: "Sincronizar saúde", es: "Sincronizar salud" },
  healthSyncDetail: {
    en: "Exchange steps, workouts and weight with your phone's health store.",
    pt: "Troca passos, treinos e peso com o app de saúde do celular.",
    es: "Intercambia pasos, entrenamientos y peso con la app de salud del teléfono.",
  },
  zones: {
    en: "Your starts and finishes stay hidden",
    pt: "Suas partidas e chegadas ficam ocultas",
    es: "Tus salidas y llegadas quedan ocultas",
  },
  zonesDetail: {
    en: "Stomp draws a private zone around each of them by itself.",
    pt: "O Stomp cria sozinho uma zona privada em volta de cada uma.",
    es: "Stomp crea por sí solo una zona privada alrededor de cada una.",
  },
});
