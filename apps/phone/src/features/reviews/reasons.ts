import { defineTexts } from "../../i18n/texts";

export const reasonTexts = defineTexts("flagReasons", {
  mockedLocation: { en: "Mocked location", pt: "Localização simulada", es: "Ubicación simulada" },
  mockedLocationWhy: {
    en: "The phone marked some positions as simulated.",
    pt: "O celular marcou algumas posições como simuladas.",
    es: "El teléfono marcó algunas posiciones como simuladas.",
  },
  vehicleSpeed: { en: "Vehicle speed", pt: "Velocidade de veículo", es: "Velocidad de vehículo" },
  vehicleSpeedWhy: {
    en: "A kilometre on foot took under 2:23.",
    pt: "Um quilômetro a pé levou menos de 2:23.",
    es: "Un kilómetro a pie duró menos de 2:23.",
  },
  excludedPoints: { en: "Excluded points", pt: "Pontos excluídos", es: "Puntos excluidos" },
  excludedPointsWhy: {
    en: "Over 20% of a recording's points were inaccurate or impossible.",
    pt: "Mais de 20% dos pontos de uma gravação eram imprecisos ou impossíveis.",
    es: "Más del 20% de los puntos de una grabación eran imprecisos o imposibles.",
  },
  missingCadence: { en: "No cadence", pt: "Sem cadência", es: "Sin cadencia" },
  missingCadenceWhy: {
    en: "An activity of over 10 km on foot has no steps.",
    pt: "Uma atividade de mais de 10 km a pé não tem passos.",
    es: "Una actividad de más de 10 km a pie no tiene pasos.",
  },
  uploadedFile: { en: "Uploaded file", pt: "Arquivo enviado", es: "Archivo subido" },
  uploadedFileWhy: {
    en: "An activity came from a file, and files can be edited.",
    pt: "Uma atividade veio de um arquivo, e arquivos podem ser editados.",
    es: "Una actividad vino de un archivo, y los archivos se pueden editar.",
  },
  duplicateImports: {
    en: "Duplicate activities",
    pt: "Atividades duplicadas",
    es: "Actividades duplicadas",
  },
  duplicateImportsWhy: {
    en: "Two activities overlap by more than half.",
    pt: "Duas atividades se sobrepõem em mais da metade.",
    es: "Dos actividades se solapan en más de la mitad.",
  },
  missingPhoto: { en: "No photo", pt: "Sem foto", es: "Sin foto" },
  missingPhotoWhy: {
    en: "The required photo is missing.",
    pt: "Falta a foto obrigatória.",
    es: "Falta la foto obligatoria.",
  },
  reusedPhoto: { en: "Reused photo", pt: "Foto reutilizada", es: "Foto reutilizada" },
  reusedPhotoWhy: {
    en: "The same photo has been submitted before.",
    pt: "A mesma foto já foi enviada antes.",
    es: "La misma foto ya se envió antes.",
  },
  crashDiet: { en: "Too fast a loss", pt: "Perda rápida demais", es: "Pérdida demasiado rápida" },
  crashDietWhy: {
    en: "The weight lost is at least twice the healthy cap.",
    pt: "O peso perdido é pelo menos o dobro do limite saudável.",
    es: "El peso perdido es al menos el doble del límite saludable.",
  },
  winnersPhoto: { en: "A winner's photo", pt: "Foto de vencedor", es: "Foto de un ganador" },
  winnersPhotoWhy: {
    en: "The photos of the prize places are checked before the results are final.",
    pt: "As fotos das posições premiadas são conferidas antes do resultado final.",
    es: "Las fotos de los puestos con premio se comprueban antes del resultado definitivo.",
  },
});
