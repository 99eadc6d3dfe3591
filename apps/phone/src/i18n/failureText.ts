import type { Language } from "@stomp/contract/account/preferences";
import { failureOf, type Refusal } from "../data/failure";
import { defineTexts, type Texts } from "./texts";
import { useWording } from "./wording";

const failureTexts = defineTexts("failure", {
  unreachable: {
    en: "Can't reach Stomp. Check your connection and try again.",
    pt: "Sem contato com o Stomp. Confira a conexão e tente de novo.",
    es: "No hay conexión con Stomp. Revísala e inténtalo de nuevo.",
  },
  serverError: {
    en: "Something went wrong on our side. Try again soon.",
    pt: "Algo deu errado do nosso lado. Tente de novo em breve.",
    es: "Algo falló de nuestro lado. Inténtalo en un rato.",
  },
  tooManyRequests: {
    en: "Too many tries. Wait a while and try again.",
    pt: "Muitas tentativas. Espere um pouco e tente de novo.",
    es: "Demasiados intentos. Espera un poco y vuelve a probar.",
  },
  signedOut: {
    en: "Sign in again to go on.",
    pt: "Entre de novo para continuar.",
    es: "Vuelve a iniciar sesión para seguir.",
  },
  local: {
    en: "That didn't work on this phone. Check its free space and try again.",
    pt: "Não funcionou neste celular. Confira o espaço livre e tente de novo.",
    es: "No funcionó en este teléfono. Revisa el espacio libre e inténtalo de nuevo.",
  },
});

const refusalTextsByCode = new Map<string, Texts<string>>();

/** Words the server's refusals by their codes. A code without a text shows the server's own message. */
export function defineRefusals(
  namespace: string,
  textsByCode: Parameters<typeof defineTexts<string>>[1],
): void {
  const texts = defineTexts(namespace, textsByCode);
  for (const code of Object.keys(textsByCode)) refusalTextsByCode.set(code, texts);
}

defineRefusals("refusals", {
  NOT_FOUND: {
    en: "This is no longer available.",
    pt: "Isto não está mais disponível.",
    es: "Esto ya no está disponible.",
  },
  FORBIDDEN: {
    en: "Your account can't do this.",
    pt: "Sua conta não pode fazer isto.",
    es: "Tu cuenta no puede hacer esto.",
  },
});

export function refusalText({ code, reason }: Refusal, language: Language): string {
  return (code && refusalTextsByCode.get(code)?.[language](code)) || reason;
}

export function useFailureText(): (error: unknown) => string {
  const { language } = useWording();
  return (error) => {
    const failure = failureOf(error);
    if (failure.kind !== "refused") return failureTexts[language](failure.kind);
    return refusalText(failure, language);
  };
}
