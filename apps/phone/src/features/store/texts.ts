import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const storeTexts = defineTexts("store", {
  store: { en: "Store", pt: "Loja", es: "Tienda" },
  browse: { en: "Browse the store", pt: "Ver a loja", es: "Ver la tienda" },
  noProducts: {
    en: "The shelves are empty",
    pt: "As prateleiras estão vazias",
    es: "Los estantes están vacíos",
  },
  noProductsDetail: {
    en: "Check back soon for gear.",
    pt: "Volte em breve para ver as novidades.",
    es: "Vuelve pronto para ver novedades.",
  },
  soldOut: { en: "Sold out", pt: "Esgotado", es: "Agotado" },
  soldOutSize: { en: "{{size}} · sold out", pt: "{{size}} · esgotado", es: "{{size}} · agotada" },
  oneSize: { en: "One size", pt: "Tamanho único", es: "Talla única" },
  onlyLeft_one: { en: "Only {{count}} left", pt: "Só resta {{count}}", es: "Solo queda {{count}}" },
  onlyLeft_other: {
    en: "Only {{count}} left",
    pt: "Só restam {{count}}",
    es: "Solo quedan {{count}}",
  },
  chooseSize: { en: "Choose a size", pt: "Escolha um tamanho", es: "Elige una talla" },
  addToCart: { en: "Add to cart", pt: "Adicionar ao carrinho", es: "Añadir al carrito" },
  viewCart: { en: "View in cart", pt: "Ver no carrinho", es: "Ver en el carrito" },
  cartFull: { en: "Your cart is full", pt: "Seu carrinho está cheio", es: "Tu carrito está lleno" },
  cart: { en: "Cart", pt: "Carrinho", es: "Carrito" },
  cartCount_one: {
    en: "Cart, {{count}} item",
    pt: "Carrinho, {{count}} item",
    es: "Carrito, {{count}} artículo",
  },
  cartCount_other: {
    en: "Cart, {{count}} items",
    pt: "Carrinho, {{count}} itens",
    es: "Carrito, {{count}} artículos",
  },
  emptyCart: {
    en: "Your cart is empty",
    pt: "Seu carrinho está vazio",
    es: "Tu carrito está vacío",
  },
  withdrawn_one: {
    en: "An item in your cart is no longer sold",
    pt: "Um item do carrinho não é mais vendido",
    es: "Un artículo del carrito ya no se vende",
  },
  withdrawn_other: {
    en: "{{count}} items in your cart are no longer sold",
    pt: "{{count}} itens do carrinho não são mais vendidos",
    es: "{{count}} artículos del carrito ya no se venden",
  },
  oneFewer: { en: "One fewer: {{name}}", pt: "Um a menos: {{name}}", es: "Uno menos: {{name}}" },
  oneMore: { en: "One more: {{name}}", pt: "Mais um: {{name}}", es: "Uno más: {{name}}" },
  toFreeShipping: {
    en: "{{amount}} more for free shipping",
    pt: "Faltam {{amount}} para o frete grátis",
    es: "Faltan {{amount}} para el envío gratis",
  },
  items: { en: "Items", pt: "Itens", es: "Artículos" },
  shipping: { en: "Shipping", pt: "Frete", es: "Envío" },
  free: { en: "Free", pt: "Grátis", es: "Gratis" },
  credits: { en: "Credits", pt: "Créditos", es: "Créditos" },
  total: { en: "Total", pt: "Total", es: "Total" },
  checkOut: { en: "Check out", pt: "Finalizar compra", es: "Tramitar pedido" },
  checkout: { en: "Checkout", pt: "Finalizar", es: "Tu compra" },
  deliverTo: { en: "Deliver to", pt: "Entregar para", es: "Enviar a" },
  addAddress: { en: "Add an address", pt: "Adicionar endereço", es: "Añadir dirección" },
  useCredits: { en: "Use credits", pt: "Usar créditos", es: "Usar créditos" },
  available: {
    en: "{{amount}} available",
    pt: "{{amount}} disponíveis",
    es: "{{amount}} disponibles",
  },
  reviewCart: { en: "Review your cart", pt: "Revisar o carrinho", es: "Revisar el carrito" },
  placeOrder: { en: "Place order", pt: "Fazer pedido", es: "Hacer el pedido" },
  notPayable: {
    en: "The store takes only credits for now.",
    pt: "Por enquanto, a loja só aceita créditos.",
    es: "Por ahora la tienda solo acepta créditos.",
  },
});

defineRefusals("storeRefusals", {
  OUT_OF_STOCK: {
    en: "An item has just sold out. Check your cart.",
    pt: "Um item acabou de esgotar. Confira o carrinho.",
    es: "Un artículo se acaba de agotar. Revisa el carrito.",
  },
  TOTAL_CHANGED: {
    en: "The total has changed. Check it and try again.",
    pt: "O total mudou. Confira e tente de novo.",
    es: "El total cambió. Revísalo e inténtalo de nuevo.",
  },
  TOO_MANY_UNPAID_ORDERS: {
    en: "Pay or cancel your unpaid orders first.",
    pt: "Pague ou cancele seus pedidos pendentes antes.",
    es: "Paga o cancela antes tus pedidos pendientes.",
  },
  TOO_MANY_ADDRESSES: {
    en: "Delete an address to add another.",
    pt: "Exclua um endereço para adicionar outro.",
    es: "Elimina una dirección para añadir otra.",
  },
  ORDER_MOVED_ON: {
    en: "This order has changed in the meantime.",
    pt: "Este pedido mudou nesse meio-tempo.",
    es: "Este pedido cambió mientras tanto.",
  },
});
