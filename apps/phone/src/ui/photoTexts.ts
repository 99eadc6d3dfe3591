import { defineRefusals } from "../i18n/failureText";
import { defineTexts } from "../i18n/texts";

export const photoTexts = defineTexts("photo", {
  photo: { en: "Photo", pt: "Foto", es: "Foto" },
  take: { en: "Take photo", pt: "Tirar foto", es: "Hacer foto" },
  choose: { en: "Choose photo", pt: "Escolher foto", es: "Elegir foto" },
  remove: { en: "Remove photo", pt: "Remover foto", es: "Quitar foto" },
  unavailable: { en: "Photo unavailable", pt: "Foto indisponível", es: "Foto no disponible" },
  deniedTitle: {
    en: "Stomp needs your permission",
    pt: "O Stomp precisa da sua permissão",
    es: "Stomp necesita tu permiso",
  },
  deniedBody: {
    en: "Allow the camera and photos in the phone's settings.",
    pt: "Permita a câmera e as fotos nos ajustes do celular.",
    es: "Permite la cámara y las fotos en los ajustes del teléfono.",
  },
  noCamera: {
    en: "No camera is available.",
    pt: "Nenhuma câmera disponível.",
    es: "No hay ninguna cámara disponible.",
  },
});

defineRefusals("photoRefusals", {
  BAD_IMAGE: {
    en: "This photo can't be read. Choose another.",
    pt: "Não foi possível ler esta foto. Escolha outra.",
    es: "No se puede leer esta foto. Elige otra.",
  },
  PHOTO_QUOTA: {
    en: "Your photo storage is full. Remove some older photos and try again.",
    pt: "Seu espaço para fotos está cheio. Remova fotos antigas e tente de novo.",
    es: "Tu espacio para fotos está lleno. Quita fotos antiguas y vuelve a probar.",
  },
});
