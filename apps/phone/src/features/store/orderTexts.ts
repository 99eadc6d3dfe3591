import { defineTexts } from "../../i18n/texts";

export const orderTexts = defineTexts("storeOrders", {
  orders: { en: "Orders", pt: "Pedidos", es: "Pedidos" },
  order: { en: "Order", pt: "Pedido", es: "Pedido" },
  none: { en: "No orders yet", pt: "Nenhum pedido ainda", es: "Aún no hay pedidos" },
  noneDetail: {
    en: "What you buy is tracked here, up to your door.",
    pt: "Acompanhe aqui suas compras, até a entrega.",
    es: "Sigue aquí tus compras, hasta la entrega.",
  },
  pending: { en: "Awaiting payment", pt: "Aguardando pagamento", es: "Pendiente de pago" },
  paid: { en: "Paid", pt: "Pago", es: "Pagado" },
  shipped: { en: "Shipped", pt: "Enviado", es: "Enviado" },
  delivered: { en: "Delivered", pt: "Entregue", es: "Entregado" },
  cancelled: { en: "Cancelled", pt: "Cancelado", es: "Cancelado" },
  createdStep: { en: "Placed", pt: "Pedido", es: "Pedido" },
  paidStep: { en: "Payment", pt: "Pago", es: "Pago" },
  shippedStep: { en: "Dispatch", pt: "Envio", es: "Envío" },
  deliveredStep: { en: "Delivery", pt: "Entrega", es: "Entrega" },
  reservedUntil: {
    en: "Reserved until {{time}}",
    pt: "Reservado até {{time}}",
    es: "Reservado hasta las {{time}}",
  },
  beingPacked: {
    en: "It ships as soon as it is packed.",
    pt: "Será enviado assim que for embalado.",
    es: "Se enviará en cuanto esté empaquetado.",
  },
  byBuyer: {
    en: "At the buyer's request.",
    pt: "A pedido de quem comprou.",
    es: "A petición de quien lo compró.",
  },
  byStore: { en: "The store cancelled it.", pt: "A loja cancelou.", es: "La tienda lo canceló." },
  lapsed: {
    en: "It wasn't paid in time.",
    pt: "Não foi pago a tempo.",
    es: "No se pagó a tiempo.",
  },
  refunded: {
    en: "The store refunded it after shipping.",
    pt: "A loja reembolsou após o envio.",
    es: "La tienda lo reembolsó tras el envío.",
  },
  moneyComing: {
    en: "A refund of {{amount}} is on its way.",
    pt: "Um reembolso de {{amount}} está a caminho.",
    es: "Hay un reembolso de {{amount}} en camino.",
  },
  moneyReturned: {
    en: "{{amount}} was refunded.",
    pt: "{{amount}} reembolsados.",
    es: "Se reembolsaron {{amount}}.",
  },
  creditsReturned: {
    en: "{{amount}} went back to credits.",
    pt: "{{amount}} voltaram aos créditos.",
    es: "{{amount}} volvieron a los créditos.",
  },
  stillProcessing: {
    en: "If the payment still arrives, the order goes ahead or is refunded.",
    pt: "Se o pagamento ainda chegar, o pedido segue ou é reembolsado.",
    es: "Si el pago aún llega, el pedido sigue adelante o se reembolsa.",
  },
  trackWith: {
    en: "Track it with {{carrier}}",
    pt: "Rastreie com {{carrier}}",
    es: "Síguelo con {{carrier}}",
  },
  shareTracking: {
    en: "Copy or share the tracking number",
    pt: "Copiar ou compartilhar o código de rastreio",
    es: "Copiar o compartir el número de seguimiento",
  },
  cancel: { en: "Cancel order", pt: "Cancelar pedido", es: "Cancelar pedido" },
  cancelQuestion: {
    en: "Cancel this order?",
    pt: "Cancelar este pedido?",
    es: "¿Cancelar este pedido?",
  },
  cancelDetail: {
    en: "Any money and credits paid go back in full.",
    pt: "O dinheiro e os créditos pagos voltam integralmente.",
    es: "El dinero y los créditos pagados se devuelven íntegros.",
  },
  keep: { en: "Keep order", pt: "Manter pedido", es: "Mantener pedido" },
  updates: { en: "Order updates", pt: "Novidades dos pedidos", es: "Novedades de los pedidos" },
  update: {
    en: "Order #{{reference}}: {{state}}",
    pt: "Pedido #{{reference}}: {{state}}",
    es: "Pedido #{{reference}}: {{state}}",
  },
});
