const LOCATION = {
  en: "Stomp records your route to measure it and capture cells, also with the screen locked.",
  pt: "O Stomp grava seu percurso para medi-lo e capturar células, mesmo com a tela bloqueada.",
  es: "Stomp graba tu recorrido para medirlo y capturar celdas, incluso con la pantalla bloqueada.",
};

/** What iOS shows when it asks for each permission, by its key in Info.plist. */
const REASONS = {
  NSLocationWhenInUseUsageDescription: LOCATION,
  NSLocationAlwaysAndWhenInUseUsageDescription: LOCATION,
  NSLocationAlwaysUsageDescription: LOCATION,
  NSMotionUsageDescription: {
    en: "Stomp counts your steps for cadence, treadmill distance and your daily total.",
    pt: "O Stomp conta seus passos para a cadência, a distância na esteira e o total do dia.",
    es: "Stomp cuenta tus pasos para la cadencia, la distancia en cinta y el total del día.",
  },
  NSBluetoothAlwaysUsageDescription: {
    en: "Stomp reads your heart rate from a strap.",
    pt: "O Stomp lê sua frequência cardíaca de uma cinta.",
    es: "Stomp lee tu frecuencia cardíaca de una banda.",
  },
  NSCameraUsageDescription: {
    en: "Stomp uses the camera for the photos that you take and the codes that you scan.",
    pt: "O Stomp usa a câmera para as fotos que você tira e os códigos que escaneia.",
    es: "Stomp usa la cámara para las fotos que haces y los códigos que escaneas.",
  },
  NSPhotoLibraryUsageDescription: {
    en: "Stomp uses only the photos that you choose, such as of a meal or a result.",
    pt: "O Stomp usa só as fotos que você escolhe, como as de uma refeição ou de um resultado.",
    es: "Stomp solo usa las fotos que eliges, como las de una comida o un resultado.",
  },
  // The share sheet's "Save Image" needs it.
  NSPhotoLibraryAddUsageDescription: {
    en: "Stomp saves the picture of an activity to your photos when you ask.",
    pt: "O Stomp salva a imagem de uma atividade nas suas fotos quando você pede.",
    es: "Stomp guarda la imagen de una actividad en tus fotos cuando lo pides.",
  },
  NSHealthShareUsageDescription: {
    en: "Stomp imports your workouts with their routes and heart rates, your steps and your weight.",
    pt: "O Stomp importa seus treinos, com percursos e frequência cardíaca, seus passos e seu peso.",
    es: "Stomp importa tus entrenamientos, con recorridos y frecuencia cardíaca, tus pasos y tu peso.",
  },
  NSHealthUpdateUsageDescription: {
    en: "Stomp saves the activities that you record to Health.",
    pt: "O Stomp salva no app Saúde as atividades que você grava.",
    es: "Stomp guarda en Salud las actividades que grabas.",
  },
};

export function permissionReasonsIn(language: keyof typeof LOCATION): Record<string, string> {
  return Object.fromEntries(Object.entries(REASONS).map(([key, texts]) => [key, texts[language]]));
}
