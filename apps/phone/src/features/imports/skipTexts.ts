import type { SkipCode } from "@stomp/rules/imports/importError";
import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

const reasons = {
  DUPLICATE: {
    en: "Skipped as a duplicate: you already have this activity.",
    pt: "Ignorada por ser duplicada: você já tem esta atividade.",
    es: "Omitida por duplicada: ya tienes esta actividad.",
  },
  FILE_EMPTY: {
    en: "The file is empty.",
    pt: "O arquivo está vazio.",
    es: "El archivo está vacío.",
  },
  FILE_DAMAGED: {
    en: "The file is damaged or incomplete. Export it again.",
    pt: "O arquivo está danificado ou incompleto. Exporte-o de novo.",
    es: "El archivo está dañado o incompleto. Vuelve a exportarlo.",
  },
  FILE_OF_OTHER_KIND: {
    en: "This isn't a GPX, TCX or FIT file, or a ZIP of them.",
    pt: "Isto não é um arquivo GPX, TCX ou FIT, nem um ZIP com eles.",
    es: "Esto no es un archivo GPX, TCX o FIT, ni un ZIP con ellos.",
  },
  FILE_TOO_LARGE: {
    en: "An activity file can be at most 64 MB, unpacked.",
    pt: "Um arquivo de atividade pode ter até 64 MB, descompactado.",
    es: "Un archivo de actividad puede ocupar hasta 64 MB, descomprimido.",
  },
  FILE_LOCKED: {
    en: "The file is protected by a password.",
    pt: "O arquivo está protegido por senha.",
    es: "El archivo está protegido con contraseña.",
  },
  ARCHIVE_TOO_LARGE: {
    en: "A ZIP can hold at most 4 GB and 50,000 files. Import it in parts.",
    pt: "Um ZIP pode ter até 4 GB e 50.000 arquivos. Importe-o em partes.",
    es: "Un ZIP puede tener hasta 4 GB y 50.000 archivos. Impórtalo por partes.",
  },
  TOO_MANY_POINTS: {
    en: "An activity can have at most 250,000 points.",
    pt: "Uma atividade pode ter até 250.000 pontos.",
    es: "Una actividad puede tener hasta 250.000 puntos.",
  },
  NOT_A_RECORDING: {
    en: "This is a planned workout or other data, not a recording.",
    pt: "Isto é um treino planejado ou outro dado, não uma gravação.",
    es: "Esto es un entrenamiento planificado u otros datos, no una grabación.",
  },
  TYPED_IN: {
    en: "This was typed in, so the export has no file for it.",
    pt: "Esta foi digitada, então a exportação não tem um arquivo dela.",
    es: "Esta se escribió a mano, así que la exportación no tiene su archivo.",
  },
  NO_TIMES: {
    en: "The track has no times. Import it by itself to keep it as a route.",
    pt: "O trajeto não tem horários. Importe-o sozinho para guardá-lo como rota.",
    es: "El recorrido no tiene horas. Impórtalo suelto para guardarlo como ruta.",
  },
  NO_POINTS: {
    en: "The file holds no recorded points.",
    pt: "O arquivo não tem pontos gravados.",
    es: "El archivo no tiene puntos grabados.",
  },
  IMPOSSIBLE_TRACK: {
    en: "The track has impossible times or positions.",
    pt: "O trajeto tem horários ou posições impossíveis.",
    es: "El recorrido tiene horas o posiciones imposibles.",
  },
  IN_THE_FUTURE: {
    en: "The activity ends in the future. Check the device's clock.",
    pt: "A atividade termina no futuro. Confira o relógio do aparelho.",
    es: "La actividad termina en el futuro. Revisa el reloj del dispositivo.",
  },
};

export const skipTexts = defineTexts<SkipCode>("importSkips", reasons);

// A file that comes by itself is refused with the same codes.
defineRefusals("importRefusals", reasons);
