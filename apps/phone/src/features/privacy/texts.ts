import { defineTexts } from "../../i18n/texts";

export const privacyTexts = defineTexts("privacy", {
  asOthersSee: {
    en: "See yourself as others do",
    pt: "Veja-se como os outros veem",
    es: "Mírate como te ven los demás",
  },
  othersView: { en: "What others see", pt: "O que os outros veem", es: "Lo que ven los demás" },
  sharing: { en: "What you share", pt: "O que você compartilha", es: "Lo que compartes" },
  yourData: { en: "Your data", pt: "Seus dados", es: "Tus datos" },
  game: {
    en: "In rankings and on the map",
    pt: "Nos rankings e no mapa",
    es: "En clasificaciones y en el mapa",
  },
  social: {
    en: "In the feed, messages and groups",
    pt: "No feed, em mensagens e grupos",
    es: "En el muro, mensajes y grupos",
  },
  absent: { en: "You don't appear", pt: "Você não aparece", es: "No apareces" },
  latest: {
    en: "Your latest activity, if you share it",
    pt: "Sua última atividade, se compartilhada",
    es: "Tu última actividad, si la compartes",
  },
  theySee: { en: "Others see", pt: "Outros veem", es: "Otros ven" },
  youSee: { en: "You see", pt: "Você vê", es: "Tú ves" },
  clipped: {
    en: "Whatever lies in a private zone is cut out, and others aren't shown the zones.",
    pt: "O que fica em uma zona privada é cortado, e os outros não veem as zonas.",
    es: "Lo que queda en una zona privada se recorta, y los demás no ven las zonas.",
  },
  whollyHidden: {
    en: "All of it lies in your private zones, so others see no track.",
    pt: "Ela fica toda nas suas zonas privadas, então os outros não veem trajeto algum.",
    es: "Queda entera en tus zonas privadas, así que los demás no ven ningún recorrido.",
  },
  noTrack: { en: "No track to show yet", pt: "Ainda não há trajeto", es: "Aún no hay recorrido" },
  noTrackBody: {
    en: "Record an outdoor activity to see which part of it others would get.",
    pt: "Grave uma atividade ao ar livre para ver que parte dela os outros veriam.",
    es: "Graba una actividad al aire libre para ver qué parte verían los demás.",
  },
  export: { en: "Export everything", pt: "Exportar tudo", es: "Exportar todo" },
  exportDetail: {
    en: "One ZIP with your data, GPX tracks and photos.",
    pt: "Um ZIP com seus dados, trajetos em GPX e fotos.",
    es: "Un ZIP con tus datos, recorridos en GPX y fotos.",
  },
  exporting: { en: "Packing your data…", pt: "Reunindo seus dados…", es: "Reuniendo tus datos…" },
  deleteAccount: { en: "Delete account", pt: "Excluir conta", es: "Eliminar cuenta" },
  erased: { en: "Erased at once", pt: "Apagado na hora", es: "Se borra al instante" },
  erasedDetail: {
    en: "Your profile, activities, health logs, posts, messages and photos. Every device is signed out.",
    pt: "Seu perfil, atividades, registros de saúde, publicações, mensagens e fotos. Todos os aparelhos são desconectados.",
    es: "Tu perfil, actividades, registros de salud, publicaciones, mensajes y fotos. Se cierran todas las sesiones.",
  },
  kept: {
    en: "Kept without your name",
    pt: "Mantido sem seu nome",
    es: "Se conserva sin tu nombre",
  },
  keptDetail: {
    en: "Your cells until they fade, closed championship results, and the amounts of orders.",
    pt: "Suas células até sumirem, resultados de campeonatos encerrados e os valores dos pedidos.",
    es: "Tus celdas hasta que se desvanezcan, los resultados de campeonatos cerrados y los importes de los pedidos.",
  },
  orders: { en: "Orders and credits", pt: "Pedidos e créditos", es: "Pedidos y créditos" },
  ordersDetail: {
    en: "Orders not yet shipped are cancelled and refunded. Credits are lost.",
    pt: "Pedidos ainda não enviados são cancelados e reembolsados. Os créditos são perdidos.",
    es: "Los pedidos aún no enviados se cancelan y se reembolsan. Los créditos se pierden.",
  },
  billing: {
    en: "A subscription doesn't end by itself",
    pt: "A assinatura não acaba sozinha",
    es: "La suscripción no termina sola",
  },
  billingDetail: {
    en: "If you have one, cancel it in the App Store or Google Play.",
    pt: "Se você tem uma, cancele na App Store ou no Google Play.",
    es: "Si tienes una, cancélala en App Store o Google Play.",
  },
  deleteMine: { en: "Delete my account", pt: "Excluir minha conta", es: "Eliminar mi cuenta" },
  deleteQuestion: {
    en: "Delete your account for good?",
    pt: "Excluir sua conta para sempre?",
    es: "¿Eliminar tu cuenta para siempre?",
  },
  noUndo: { en: "This can't be undone.", pt: "Não dá para desfazer.", es: "No se puede deshacer." },
});
