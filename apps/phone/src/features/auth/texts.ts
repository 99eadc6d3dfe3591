import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const authTexts = defineTexts("auth", {
  promiseCapture: {
    en: "Run, walk, hike or ride to capture the map.",
    pt: "Corra, caminhe ou pedale para conquistar o mapa.",
    es: "Corre, camina o pedalea para conquistar el mapa.",
  },
  promisePrivate: {
    en: "Nobody sees where you start or stop.",
    pt: "Ninguém vê onde você começa ou termina.",
    es: "Nadie ve dónde empiezas ni dónde terminas.",
  },
  promiseOffline: {
    en: "Records with no signal and the screen off.",
    pt: "Grava sem sinal e com a tela apagada.",
    es: "Graba sin cobertura y con la pantalla apagada.",
  },
  withEmail: { en: "Continue with email", pt: "Continuar com e-mail", es: "Continuar con correo" },
  emailTitle: { en: "Your email", pt: "Seu e-mail", es: "Tu correo" },
  emailIntro: {
    en: "We'll send you a six-digit code. There is no password to remember.",
    pt: "Vamos enviar um código de seis dígitos. Não há senha para lembrar.",
    es: "Te enviaremos un código de seis cifras. No hay contraseña que recordar.",
  },
  email: { en: "Email", pt: "E-mail", es: "Correo" },
  badEmail: {
    en: "That doesn't look like an email address.",
    pt: "Isso não parece um endereço de e-mail.",
    es: "Eso no parece una dirección de correo.",
  },
  sendCode: { en: "Send code", pt: "Enviar código", es: "Enviar código" },
  codeTitle: { en: "Check your inbox", pt: "Veja seu e-mail", es: "Revisa tu correo" },
  codeIntro: {
    en: "We sent a code to {{email}}. It works for 10 minutes.",
    pt: "Enviamos um código para {{email}}. Ele vale por 10 minutos.",
    es: "Enviamos un código a {{email}}. Sirve durante 10 minutos.",
  },
  code: { en: "Six-digit code", pt: "Código de seis dígitos", es: "Código de seis cifras" },
  otherAddress: { en: "Use another address", pt: "Usar outro endereço", es: "Usar otra dirección" },
  resend: { en: "Send a new code", pt: "Enviar outro código", es: "Enviar otro código" },
  codeResent: {
    en: "A new code is on its way.",
    pt: "Um novo código está a caminho.",
    es: "Hay un código nuevo en camino.",
  },
  signOut: { en: "Sign out", pt: "Sair", es: "Cerrar sesión" },
  signOutQuestion: {
    en: "Sign out of this phone?",
    pt: "Sair deste celular?",
    es: "¿Cerrar sesión en este teléfono?",
  },
  unsentWarning_one: {
    en: "{{count}} item has not been sent. It stays on this phone until you sign in here again.",
    pt: "{{count}} item não foi enviado. Ele fica neste celular até você entrar aqui de novo.",
    es: "Hay {{count}} elemento sin enviar. Se queda en este teléfono hasta que vuelvas a entrar aquí.",
  },
  unsentWarning_other: {
    en: "{{count}} items have not been sent. They stay on this phone until you sign in here again.",
    pt: "{{count}} itens não foram enviados. Eles ficam neste celular até você entrar aqui de novo.",
    es: "Hay {{count}} elementos sin enviar. Se quedan en este teléfono hasta que vuelvas a entrar aquí.",
  },
});

defineRefusals("authRefusals", {
  WRONG_CODE: {
    en: "That code is wrong. Check it and try again.",
    pt: "Código errado. Confira e tente de novo.",
    es: "El código no es correcto. Revísalo e inténtalo de nuevo.",
  },
  CODE_EXPIRED: {
    en: "That code no longer works. Ask for a new one.",
    pt: "Esse código não vale mais. Peça outro.",
    es: "Ese código ya no sirve. Pide otro.",
  },
});
