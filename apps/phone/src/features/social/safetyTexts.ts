import { defineTexts } from "../../i18n/texts";

export const safetyTexts = defineTexts("safety", {
  options: { en: "Options", pt: "Opções", es: "Opciones" },
  report: { en: "Report", pt: "Denunciar", es: "Denunciar" },
  block: { en: "Block", pt: "Bloquear", es: "Bloquear" },
  blockName: { en: "Block {{name}}", pt: "Bloquear {{name}}", es: "Bloquear a {{name}}" },
  blockQuestion: { en: "Block {{name}}?", pt: "Bloquear {{name}}?", es: "¿Bloquear a {{name}}?" },
  blockMeaning: {
    en: "You will no longer see each other's profile, posts, messages or live runs. They are not told.",
    pt: "Vocês deixam de ver o perfil, as publicações, as mensagens e as corridas ao vivo um do outro. A pessoa não é avisada.",
    es: "Ninguno verá el perfil, las publicaciones, los mensajes ni las carreras en directo del otro. No se le avisa.",
  },
  blocked: {
    en: "Blocked. You can undo this in Privacy.",
    pt: "Bloqueio feito. Dá para desfazer em Privacidade.",
    es: "Bloqueo hecho. Puedes deshacerlo en Privacidad.",
  },
  blockedAthletes: { en: "Blocked athletes", pt: "Atletas bloqueados", es: "Atletas bloqueados" },
  unblock: { en: "Unblock", pt: "Desbloquear", es: "Desbloquear" },
  noBlocks: {
    en: "Nobody is blocked",
    pt: "Ninguém está bloqueado",
    es: "No has bloqueado a nadie",
  },
  noBlocksBody: {
    en: "Block someone from the options of their profile or of anything they wrote.",
    pt: "Bloqueie alguém nas opções do perfil ou de algo que a pessoa escreveu.",
    es: "Bloquea a alguien desde las opciones de su perfil o de algo que haya escrito.",
  },
});
