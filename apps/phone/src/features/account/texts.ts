import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const accountTexts = defineTexts("account", {
  editProfile: { en: "Edit profile", pt: "Editar perfil", es: "Editar perfil" },
  privacy: { en: "Privacy and data", pt: "Privacidade e dados", es: "Privacidad y datos" },
  completeProfile: {
    en: "Add your name, photo and region",
    pt: "Adicione nome, foto e região",
    es: "Añade tu nombre, foto y región",
  },
  name: { en: "Name", pt: "Nome", es: "Nombre" },
  nameHint: {
    en: "Others see your name and photo only where you allow it in Privacy.",
    pt: "Os outros só veem seu nome e sua foto onde você permitir em Privacidade.",
    es: "Los demás solo ven tu nombre y tu foto donde lo permitas en Privacidad.",
  },
  handle: { en: "Handle", pt: "Nome de usuário", es: "Nombre de usuario" },
  handleHint: {
    en: "Use 3 to 20 letters from a to z, digits or _.",
    pt: "Use de 3 a 20 letras sem acento, números ou _.",
    es: "Usa de 3 a 20 letras sin acento, cifras o _.",
  },
  noRegion: { en: "None", pt: "Nenhuma", es: "Ninguna" },
  regionHint: {
    en: "Your region decides which regional ranking you are in.",
    pt: "Sua região define em qual ranking regional você entra.",
    es: "Tu región decide en qué clasificación regional estás.",
  },
  suspended: {
    en: "Your account is suspended",
    pt: "Sua conta está suspensa",
    es: "Tu cuenta está suspendida",
  },
  suspendedBody: {
    en: "Reason: {{reason}}\nYou can still export your data or delete your account.",
    pt: "Motivo: {{reason}}\nVocê ainda pode exportar seus dados ou excluir a conta.",
    es: "Motivo: {{reason}}\nAún puedes exportar tus datos o eliminar la cuenta.",
  },
  writeToSupport: { en: "Write to support", pt: "Falar com o suporte", es: "Escribir a soporte" },
});

defineRefusals("accountRefusals", {
  HANDLE_TAKEN: {
    en: "Another athlete has this handle.",
    pt: "Outro atleta já usa este nome.",
    es: "Otro atleta ya usa este nombre.",
  },
  SUSPENDED: {
    en: "You can't do this while your account is suspended.",
    pt: "Não é possível fazer isto com a conta suspensa.",
    es: "No puedes hacer esto con la cuenta suspendida.",
  },
});
