import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const PROVIDER_NAMES = { apple: "Apple", google: "Google", facebook: "Facebook" };

export const methodTexts = defineTexts("signInMethods", {
  title: { en: "Sign-in and devices", pt: "Acesso e aparelhos", es: "Acceso y dispositivos" },
  passkey: { en: "Passkey", pt: "Chave de acesso", es: "Llave de acceso" },
  usePasskey: {
    en: "Sign in with a passkey",
    pt: "Usar chave de acesso",
    es: "Usar llave de acceso",
  },
  continueWith: {
    en: "Continue with {{name}}",
    pt: "Continuar com {{name}}",
    es: "Continuar con {{name}}",
  },
  providerFailed: {
    en: "{{name}} couldn't sign you in on this phone. Try again, or use another way.",
    pt: "Não deu para entrar com {{name}} neste celular. Tente de novo ou use outra forma.",
    es: "No se pudo entrar con {{name}} en este teléfono. Reinténtalo o usa otra forma.",
  },
  noPasskey: {
    en: "No passkey could be used. Sign in another way, then add one from the Menu.",
    pt: "Nenhuma chave de acesso pôde ser usada. Entre de outra forma e crie uma pelo Menu.",
    es: "No se pudo usar ninguna llave de acceso. Entra de otra forma y crea una desde el Menú.",
  },
  passkeyNotSaved: {
    en: "The passkey wasn't saved. This phone may have one already, or no screen lock.",
    pt: "A chave não foi salva. Este celular pode já ter uma, ou estar sem bloqueio de tela.",
    es: "La llave no se guardó. Puede que este teléfono ya tenga una o no tenga bloqueo de pantalla.",
  },
  yours: { en: "You sign in with", pt: "Você entra com", es: "Entras con" },
  add: { en: "Add a way in", pt: "Adicionar forma de entrar", es: "Añadir una forma de entrar" },
  addPasskey: { en: "Add a passkey", pt: "Criar chave de acesso", es: "Crear llave de acceso" },
  passkeyDetail: {
    en: "Sign in with your face, fingerprint or screen lock.",
    pt: "Entre com rosto, digital ou bloqueio de tela.",
    es: "Entra con tu cara, tu huella o el bloqueo de pantalla.",
  },
  connect: { en: "Connect {{name}}", pt: "Conectar {{name}}", es: "Conectar {{name}}" },
  addEmail: { en: "Add an email address", pt: "Adicionar e-mail", es: "Añadir un correo" },
  changeEmail: { en: "Change email address", pt: "Trocar de e-mail", es: "Cambiar de correo" },
  remove: { en: "Remove {{name}}", pt: "Remover {{name}}", es: "Quitar {{name}}" },
  removeWarning: {
    en: "It will no longer open this account.",
    pt: "Essa forma de entrar deixará de abrir esta conta.",
    es: "Esta forma de entrar dejará de abrir esta cuenta.",
  },
  devices: { en: "Signed-in devices", pt: "Aparelhos conectados", es: "Dispositivos conectados" },
  thisPhone: { en: "This phone", pt: "Este celular", es: "Este teléfono" },
  unnamedDevice: { en: "Unnamed device", pt: "Aparelho sem nome", es: "Dispositivo sin nombre" },
  lastUsed: { en: "Last used {{when}}", pt: "Último uso: {{when}}", es: "Último uso: {{when}}" },
  signOutOthers: {
    en: "Sign out all other devices",
    pt: "Sair dos outros aparelhos",
    es: "Cerrar las demás sesiones",
  },
  signOutDevice: {
    en: "Sign out {{name}}",
    pt: "Sair de {{name}}",
    es: "Cerrar sesión en {{name}}",
  },
  signOutWarning: {
    en: "Syncing stops there at once. What is already stored there stays.",
    pt: "A sincronização para na hora. O que já está guardado lá continua lá.",
    es: "La sincronización se detiene al instante. Lo que ya está guardado allí se queda.",
  },
});

defineRefusals("signInMethodRefusals", {
  BAD_SIGN_IN: {
    en: "That sign-in couldn't be confirmed. Try again.",
    pt: "Não foi possível confirmar esse acesso. Tente de novo.",
    es: "No se pudo confirmar ese acceso. Inténtalo de nuevo.",
  },
  SIGN_IN_NOT_OFFERED: {
    en: "That way to sign in isn't available. Use another.",
    pt: "Essa forma de entrar não está disponível. Use outra.",
    es: "Esa forma de entrar no está disponible. Usa otra.",
  },
  SIGN_IN_TAKEN: {
    en: "That already opens another Stomp account. Remove it there first.",
    pt: "Isso já abre outra conta do Stomp. Remova de lá primeiro.",
    es: "Eso ya abre otra cuenta de Stomp. Quítalo de allí primero.",
  },
  LAST_SIGN_IN: {
    en: "Add another way to sign in first.",
    pt: "Adicione outra forma de entrar primeiro.",
    es: "Añade antes otra forma de entrar.",
  },
  UNKNOWN_PASSKEY: {
    en: "That passkey no longer opens an account. Sign in another way.",
    pt: "Essa chave não abre mais nenhuma conta. Entre de outra forma.",
    es: "Esa llave ya no abre ninguna cuenta. Entra de otra forma.",
  },
  TOO_MANY_PASSKEYS: {
    en: "You have 20 passkeys. Remove one first.",
    pt: "Você tem 20 chaves de acesso. Remova uma primeiro.",
    es: "Tienes 20 llaves de acceso. Quita una primero.",
  },
});
