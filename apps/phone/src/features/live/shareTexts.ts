import { defineTexts } from "../../i18n/texts";

export const shareTexts = defineTexts("shareLive", {
  control: { en: "Share live", pt: "Transmitir", es: "Compartir" },
  onAir: { en: "Live", pt: "Ao vivo", es: "En vivo" },
  watcherCount: {
    en: "{{watchers}} watching",
    pt: "{{watchers}} vendo",
    es: "{{watchers}} mirando",
  },
  title: { en: "Share live", pt: "Transmitir ao vivo", es: "Compartir en vivo" },
  intro: {
    en: "Show where you are and your track so far. It ends when you finish, or after 12 hours.",
    pt: "Mostre onde você está e seu trajeto até aqui. Termina quando você finalizar ou após 12 horas.",
    es: "Muestra dónde estás y tu recorrido hasta ahora. Acaba cuando termines o a las 12 horas.",
  },
  friends: { en: "Friends", pt: "Amigos", es: "Amigos" },
  friendsDetail: {
    en: "They get a notification",
    pt: "Eles recebem uma notificação",
    es: "Reciben una notificación",
  },
  eventDetail: {
    en: "Everyone going to this event",
    pt: "Todos que vão a este evento",
    es: "Todos los que van a este evento",
  },
  championshipDetail: {
    en: "Entrants and the organiser. You appear as in the rankings.",
    pt: "Inscritos e o organizador. Você aparece como nos rankings.",
    es: "Los inscritos y el organizador. Apareces como en las clasificaciones.",
  },
  socialIsOff: {
    en: "Social features are off",
    pt: "Os recursos sociais estão desligados",
    es: "Las funciones sociales están desactivadas",
  },
  socialIsOffBody: {
    en: "Sharing with friends or an event needs them. With them on, others can find you by name.",
    pt: "Transmitir para amigos ou um evento precisa deles. Ligados, outros podem achar você pelo nome.",
    es: "Hacen falta para compartir con amigos o un evento. Con ellas, otros pueden buscarte por tu nombre.",
  },
  optIn: { en: "Switch them on", pt: "Ligar", es: "Activarlas" },
  startIsHidden: {
    en: "Your start stays hidden",
    pt: "Seu início fica oculto",
    es: "Tu salida queda oculta",
  },
  startIsHiddenBody: {
    en: "Nobody sees you inside your private zones. A start somewhere new gets one first.",
    pt: "Ninguém vê você dentro das suas zonas privadas. Um início em lugar novo ganha uma antes.",
    es: "Nadie te ve dentro de tus zonas privadas. Una salida en un lugar nuevo recibe una antes.",
  },
  newFinish: {
    en: "A new finish is not hidden",
    pt: "Uma chegada nova não fica oculta",
    es: "Una llegada nueva no queda oculta",
  },
  newFinishBody: {
    en: "A place where you have never started or finished has no zone yet. To keep it private, stop sharing before you get there.",
    pt: "Um lugar onde você nunca começou nem terminou ainda não tem zona. Para mantê-lo privado, pare de transmitir antes de chegar.",
    es: "Un lugar donde nunca has empezado ni terminado aún no tiene zona. Para que siga privado, deja de compartir antes de llegar.",
  },
  start: { en: "Start sharing", pt: "Começar a transmitir", es: "Empezar a compartir" },
  stop: { en: "Stop sharing", pt: "Parar de transmitir", es: "Dejar de compartir" },
  sharing: { en: "You are live", pt: "Você está ao vivo", es: "Estás en vivo" },
  watching: { en: "watching", pt: "vendo", es: "mirando" },
  watchingBody: {
    en: "This counts who has your track open. The rest of your audience can see your dot on the map.",
    pt: "Conta quem está com seu trajeto aberto. O resto do seu público pode ver seu ponto no mapa.",
    es: "Cuenta a quien tiene abierto tu recorrido. El resto de tu público puede ver tu punto en el mapa.",
  },
  interrupted: {
    en: "Your position is not getting through",
    pt: "Sua posição não está sendo enviada",
    es: "Tu posición no está llegando",
  },
  interruptedBody: {
    en: "Your track catches up when the connection is back.",
    pt: "Seu trajeto é atualizado quando a conexão voltar.",
    es: "Tu recorrido se pondrá al día cuando vuelva la conexión.",
  },
});
