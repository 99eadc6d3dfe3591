import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const paymentTexts = defineTexts("payments", {
  pay: { en: "Pay {{amount}}", pt: "Pagar {{amount}}", es: "Pagar {{amount}}" },
  failed: { en: "Payment failed", pt: "O pagamento falhou", es: "El pago falló" },
  failedDetail: {
    en: "Nothing was charged.",
    pt: "Nada foi cobrado.",
    es: "No se cobró nada.",
  },
  processing: {
    en: "Waiting for your bank",
    pt: "Aguardando seu banco",
    es: "Esperando a tu banco",
  },
  processingDetail: {
    en: "You can leave this screen. There is no need to pay again.",
    pt: "Pode sair desta tela. Não é preciso pagar de novo.",
    es: "Puedes salir de esta pantalla. No hace falta pagar otra vez.",
  },
});

defineRefusals("paymentRefusals", {
  PAYMENTS_UNAVAILABLE: {
    en: "Payments aren't available yet.",
    pt: "Os pagamentos ainda não estão disponíveis.",
    es: "Los pagos aún no están disponibles.",
  },
});
