import type { Language } from "@stomp/contract/account/preferences";
import type { Mail } from "../../services/mailer";

const WORDING: Record<Language, { subject: string; advice: string }> = {
  en: {
    subject: "Your Stomp sign-in code",
    advice: "It works once, for 10 minutes. If you did not ask for it, ignore this email.",
  },
  pt: {
    subject: "Seu código de acesso ao Stomp",
    advice: "Ele vale uma vez, por 10 minutos. Se você não o pediu, ignore este e-mail.",
  },
  es: {
    subject: "Tu código de acceso a Stomp",
    advice: "Sirve una vez, durante 10 minutos. Si no lo pediste, ignora este correo.",
  },
};

export function codeMail(to: string, code: string, language: Language): Mail {
  const { subject, advice } = WORDING[language];
  return { to, subject, text: `${subject}: ${code}\n\n${advice}\n` };
}
