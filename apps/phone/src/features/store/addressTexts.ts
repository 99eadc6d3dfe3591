import { defineTexts } from "../../i18n/texts";

export const addressTexts = defineTexts("storeAddresses", {
  addresses: { en: "Addresses", pt: "Endereços", es: "Direcciones" },
  none: { en: "No addresses yet", pt: "Nenhum endereço ainda", es: "Aún no hay direcciones" },
  noneDetail: {
    en: "Add where your orders should go.",
    pt: "Informe onde entregar seus pedidos.",
    es: "Indica adónde enviar tus pedidos.",
  },
  newAddress: { en: "New address", pt: "Novo endereço", es: "Nueva dirección" },
  editAddress: { en: "Edit address", pt: "Editar endereço", es: "Editar dirección" },
  search: { en: "Search for your address", pt: "Busque seu endereço", es: "Busca tu dirección" },
  recipient: { en: "Recipient", pt: "Destinatário", es: "Destinatario" },
  line1: { en: "Street and number", pt: "Rua e número", es: "Calle y número" },
  line2: {
    en: "Flat or floor (optional)",
    pt: "Complemento (opcional)",
    es: "Piso o puerta (opcional)",
  },
  postcode: { en: "Postcode", pt: "CEP", es: "Código postal" },
  city: { en: "City", pt: "Cidade", es: "Ciudad" },
  country: { en: "Country", pt: "País", es: "País" },
});
