import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const creditTexts = defineTexts("credits", {
  credits: { en: "Credits", pt: "Créditos", es: "Créditos" },
  toSpend: { en: "to spend in the store", pt: "para usar na loja", es: "para gastar en la tienda" },
  spend: { en: "Go to the store", pt: "Ir para a loja", es: "Ir a la tienda" },
  none: { en: "No credits yet", pt: "Nenhum crédito ainda", es: "Aún no tienes créditos" },
  noneDetail: {
    en: "Invite a friend, and you both earn some.",
    pt: "Convide alguém, e vocês dois ganham.",
    es: "Invita a alguien y ambos ganan.",
  },
  welcome: { en: "Welcome reward", pt: "Bônus de boas-vindas", es: "Regalo de bienvenida" },
  referral: { en: "A friend subscribed", pt: "Um amigo assinou", es: "Un amigo se suscribió" },
  partner: { en: "Partner reward", pt: "Recompensa de parceria", es: "Recompensa de socio" },
  order: { en: "Store order", pt: "Pedido na loja", es: "Pedido en la tienda" },
  orderCancelled: { en: "Cancelled order", pt: "Pedido cancelado", es: "Pedido cancelado" },
  creditsEarned: { en: "Credits earned", pt: "Créditos ganhos", es: "Créditos ganados" },
  youEarned: {
    en: "You earned {{amount}} in credits",
    pt: "Você ganhou {{amount}} em créditos",
    es: "Ganaste {{amount}} en créditos",
  },
  invite: { en: "Invite friends", pt: "Convidar amigos", es: "Invitar amigos" },
  terms: {
    en: "When someone enters your code and subscribes, you get {{reward}} in credits and they get {{welcome}}.",
    pt: "Quando alguém usa seu código e assina, você ganha {{reward}} em créditos e a pessoa, {{welcome}}.",
    es: "Cuando alguien usa tu código y se suscribe, tú ganas {{reward}} en créditos y esa persona, {{welcome}}.",
  },
  signUps: { en: "signed up", pt: "cadastros", es: "registros" },
  conversions: { en: "subscribed", pt: "assinaturas", es: "suscripciones" },
  earned: { en: "earned", pt: "ganhos", es: "ganados" },
  noNames: {
    en: "Who used your code stays private.",
    pt: "Quem usou seu código fica em sigilo.",
    es: "Quién usó tu código es privado.",
  },
  shareCode: { en: "Share your code", pt: "Compartilhar seu código", es: "Compartir tu código" },
  invitation: {
    en: "Run with me on Stomp. Enter the code {{code}} under Invite friends, and get {{welcome}} in credits when you subscribe.",
    pt: "Corra comigo no Stomp. Use o código {{code}} em Convidar amigos e ganhe {{welcome}} em créditos ao assinar.",
    es: "Corre conmigo en Stomp. Usa el código {{code}} en Invitar amigos y gana {{welcome}} en créditos al suscribirte.",
  },
  enterCode: { en: "Enter a code", pt: "Usar um código", es: "Usar un código" },
  enterCodeDetail: {
    en: "If someone invited you",
    pt: "Se alguém convidou você",
    es: "Si alguien te invitó",
  },
  code: { en: "Code", pt: "Código", es: "Código" },
  codeHint: {
    en: "You can use one code, before you subscribe.",
    pt: "Vale um código só, antes de assinar.",
    es: "Puedes usar un solo código, antes de suscribirte.",
  },
  useCode: { en: "Use code", pt: "Usar código", es: "Usar código" },
  entered: { en: "Code accepted", pt: "Código aceito", es: "Código aceptado" },
  enteredDetail: {
    en: "You get {{welcome}} in credits at your first subscription payment.",
    pt: "Você ganha {{welcome}} em créditos no primeiro pagamento da assinatura.",
    es: "Ganarás {{welcome}} en créditos con el primer pago de tu suscripción.",
  },
});

defineRefusals("creditRefusals", {
  UNKNOWN_REFERRAL_CODE: {
    en: "There is no such code. Check it and try again.",
    pt: "Esse código não existe. Confira e tente de novo.",
    es: "Ese código no existe. Revísalo e inténtalo de nuevo.",
  },
  OWN_REFERRAL_CODE: {
    en: "That is your own code.",
    pt: "Esse é o seu próprio código.",
    es: "Ese es tu propio código.",
  },
  REFERRAL_CLOSED: {
    en: "You have already used a code or subscribed.",
    pt: "Você já usou um código ou já assinou.",
    es: "Ya usaste un código o ya te suscribiste.",
  },
});
