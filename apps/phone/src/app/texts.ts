import { defineTexts } from "../i18n/texts";

export const appTexts = defineTexts("app", {
  Home: { en: "Home", pt: "Início", es: "Inicio" },
  Map: { en: "Map", pt: "Mapa", es: "Mapa" },
  Record: { en: "Record", pt: "Gravar", es: "Grabar" },
  Compete: { en: "Compete", pt: "Competir", es: "Competir" },
  Social: { en: "Social", pt: "Social", es: "Social" },
  menu: { en: "Menu", pt: "Menu", es: "Menú" },
  openFailed: {
    en: "Couldn't open your data",
    pt: "Não foi possível abrir seus dados",
    es: "No se pudieron abrir tus datos",
  },
  openFailedBody: {
    en: "Check that the phone has free space, then try again.",
    pt: "Confira se o celular tem espaço livre e tente de novo.",
    es: "Comprueba que el teléfono tenga espacio libre e inténtalo de nuevo.",
  },
  screenFailed: {
    en: "Couldn't show this screen",
    pt: "Não foi possível mostrar esta tela",
    es: "No se pudo mostrar esta pantalla",
  },
  screenFailedBody: {
    en: "What you saved is safe. If you are recording, that goes on.",
    pt: "O que você salvou está seguro. Se estiver gravando, a gravação continua.",
    es: "Lo que guardaste está a salvo. Si estás grabando, la grabación sigue.",
  },
  signInEnded: {
    en: "Sign in again to sync",
    pt: "Entre de novo para sincronizar",
    es: "Vuelve a iniciar sesión para sincronizar",
  },
  signInEndedBody: {
    en: "You can keep recording. Everything waits on this phone.",
    pt: "Você pode continuar gravando. Tudo fica guardado neste celular.",
    es: "Puedes seguir grabando. Todo espera en este teléfono.",
  },
  refusedCount_one: {
    en: "{{count}} item could not be sent",
    pt: "{{count}} item não pôde ser enviado",
    es: "No se pudo enviar {{count}} elemento",
  },
  refusedCount_other: {
    en: "{{count}} items could not be sent",
    pt: "{{count}} itens não puderam ser enviados",
    es: "No se pudieron enviar {{count}} elementos",
  },
  seeWhy: { en: "See why", pt: "Ver o motivo", es: "Ver por qué" },
  unsent: { en: "Waiting to sync", pt: "Aguardando envio", es: "Pendiente de envío" },
  allSent: { en: "Everything is synced", pt: "Tudo sincronizado", es: "Todo está sincronizado" },
  allSentBody: {
    en: "What you save offline waits here until you connect.",
    pt: "O que você salva sem conexão espera aqui até você se conectar.",
    es: "Lo que guardes sin conexión espera aquí hasta que te conectes.",
  },
  discardUnsent: {
    en: "Discard this for good?",
    pt: "Descartar de vez?",
    es: "¿Descartarlo para siempre?",
  },
});
