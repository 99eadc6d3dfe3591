import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const subscriptionTexts = defineTexts("subscription", {
  subscription: { en: "Subscription", pt: "Assinatura", es: "Suscripción" },
  seeSubscription: { en: "See subscription", pt: "Ver assinatura", es: "Ver suscripción" },
  locked: { en: "Subscribe to open this", pt: "Assine para abrir", es: "Suscríbete para abrirlo" },
  trial: { en: "Free trial", pt: "Teste grátis", es: "Prueba gratis" },
  daysLeft_one: { en: "day left", pt: "dia restante", es: "día restante" },
  daysLeft_other: { en: "days left", pt: "dias restantes", es: "días restantes" },
  trialStatus_one: {
    en: "{{count}} day of trial left",
    pt: "Resta {{count}} dia de teste",
    es: "Queda {{count}} día de prueba",
  },
  trialStatus_other: {
    en: "{{count}} days of trial left",
    pt: "Restam {{count}} dias de teste",
    es: "Quedan {{count}} días de prueba",
  },
  trialDetail: {
    en: "Everything is open, and nothing is charged when it ends.",
    pt: "Tudo está liberado, e nada é cobrado no final.",
    es: "Todo está abierto y no se cobra nada al terminar.",
  },
  trialWarning: {
    en: "Subscribe to keep plans, championships and reports.",
    pt: "Assine para manter planos, campeonatos e relatórios.",
    es: "Suscríbete para conservar planes, campeonatos e informes.",
  },
  active: { en: "Subscribed", pt: "Assinatura ativa", es: "Suscripción activa" },
  activeDetail: {
    en: "Renews on {{date}}",
    pt: "Renova em {{date}}",
    es: "Se renueva el {{date}}",
  },
  endingDetail: {
    en: "Ends on {{date}} and won't renew",
    pt: "Termina em {{date}} e não será renovada",
    es: "Termina el {{date}} y no se renovará",
  },
  grace: { en: "Your renewal failed", pt: "A renovação falhou", es: "La renovación falló" },
  graceWarning: {
    en: "Update how you pay to keep full access.",
    pt: "Atualize o pagamento para manter o acesso.",
    es: "Actualiza tu pago para mantener el acceso.",
  },
  graceDetail: {
    en: "Update how you pay by {{date}} to keep full access.",
    pt: "Atualize o pagamento até {{date}} para manter o acesso.",
    es: "Actualiza tu pago antes del {{date}} para mantener el acceso.",
  },
  expired: {
    en: "Full access has ended",
    pt: "O acesso completo terminou",
    es: "El acceso completo terminó",
  },
  expiredDetail: {
    en: "Subscribe to pick up where you left off. Nothing was deleted.",
    pt: "Assine para continuar de onde parou. Nada foi apagado.",
    es: "Suscríbete para seguir donde lo dejaste. No se borró nada.",
  },
  plans: { en: "Running plans", pt: "Planos de corrida", es: "Planes de carrera" },
  plansDetail: {
    en: "Adaptive, up to the marathon",
    pt: "Treinos que se adaptam, até a maratona",
    es: "Entrenos que se adaptan, hasta el maratón",
  },
  championships: { en: "Championships", pt: "Campeonatos", es: "Campeonatos" },
  championshipsDetail: {
    en: "Compete for prizes, alone or in a team",
    pt: "Dispute prêmios, solo ou em equipe",
    es: "Compite por premios, en solitario o en equipo",
  },
  reports: { en: "Reports", pt: "Relatórios", es: "Informes" },
  reportsDetail: {
    en: "Your trends and progress over time",
    pt: "Suas tendências e sua evolução",
    es: "Tus tendencias y tu progreso",
  },
  alwaysFree: {
    en: "Recording, territory, History and your data are always free.",
    pt: "Gravação, território, Histórico e seus dados são sempre grátis.",
    es: "Grabar, el territorio, el Historial y tus datos son siempre gratis.",
  },
  subscribe: {
    en: "Subscribe for {{price}} a month",
    pt: "Assinar por {{price}} ao mês",
    es: "Suscribirse por {{price}} al mes",
  },
  renewalTerms: {
    en: "Renews monthly until you cancel in your app store.",
    pt: "Renova todo mês até você cancelar na loja de apps.",
    es: "Se renueva cada mes hasta que canceles en tu tienda de apps.",
  },
  restore: { en: "Restore purchase", pt: "Restaurar compra", es: "Restaurar compra" },
  manage: { en: "Manage subscription", pt: "Gerenciar assinatura", es: "Gestionar suscripción" },
  nothingToRestore: {
    en: "This store account has no subscription.",
    pt: "Esta conta da loja não tem assinatura.",
    es: "Esta cuenta de la tienda no tiene suscripción.",
  },
  pending: {
    en: "It starts as soon as the store confirms the payment.",
    pt: "Começa assim que a loja confirmar o pagamento.",
    es: "Empezará cuando la tienda confirme el pago.",
  },
  alreadyOwned: {
    en: "You already have it. Tap Restore purchase.",
    pt: "Você já tem. Toque em Restaurar compra.",
    es: "Ya la tienes. Toca Restaurar compra.",
  },
  failed: {
    en: "The store couldn't finish the purchase. Try again.",
    pt: "A loja não concluiu a compra. Tente de novo.",
    es: "La tienda no completó la compra. Inténtalo de nuevo.",
  },
  storeUnreachable: {
    en: "Can't reach your app store",
    pt: "Sem contato com a loja de apps",
    es: "No hay conexión con tu tienda de apps",
  },
  notOnSale: {
    en: "Subscriptions aren't on sale for this phone yet.",
    pt: "A assinatura ainda não está à venda neste celular.",
    es: "La suscripción aún no se vende en este teléfono.",
  },
  unconfirmed: {
    en: "Connect to confirm your access",
    pt: "Conecte-se para confirmar seu acesso",
    es: "Conéctate para confirmar tu acceso",
  },
  unconfirmedDetail: {
    en: "This works offline for three days at a time. Recording and History always do.",
    pt: "Isto funciona offline por três dias seguidos. Gravação e Histórico, sempre.",
    es: "Esto funciona sin conexión tres días seguidos. Grabar y el Historial, siempre.",
  },
});

defineRefusals("subscriptionRefusals", {
  SUBSCRIPTION_REQUIRED: {
    en: "This takes a subscription. Find it in the Menu.",
    pt: "Isto exige assinatura. Veja no Menu.",
    es: "Esto requiere suscripción. Está en el Menú.",
  },
  BAD_RECEIPT: {
    en: "The store didn't confirm this purchase.",
    pt: "A loja não confirmou esta compra.",
    es: "La tienda no confirmó esta compra.",
  },
  RECEIPT_TAKEN: {
    en: "This purchase belongs to another Stomp account.",
    pt: "Esta compra pertence a outra conta do Stomp.",
    es: "Esta compra pertenece a otra cuenta de Stomp.",
  },
});
