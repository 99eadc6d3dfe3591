import { defineTexts } from "../../i18n/texts";

export const healthTexts = defineTexts("health", {
  health: { en: "Health", pt: "Saúde", es: "Salud" },
  settings: { en: "Goals and tracking", pt: "Metas e registros", es: "Metas y registros" },
  foodAndWater: { en: "Food and water", pt: "Alimentação e água", es: "Comida y agua" },
  trackCycle: { en: "Cycle tracking", pt: "Ciclo menstrual", es: "Ciclo menstrual" },
  trackCycleDetail: {
    en: "Hidden everywhere while this is off. Entries are kept.",
    pt: "Fica oculto em todo o app enquanto desligado. Os registros são mantidos.",
    es: "Queda oculto en toda la app mientras esté apagado. Los registros se conservan.",
  },
  steps: { en: "Steps", pt: "Passos", es: "Pasos" },
  stepsUnit: { en: "steps", pt: "passos", es: "pasos" },
  stepsRule: {
    en: "Each day shows the larger of your phone's count and your health store's, so no step counts twice.",
    pt: "Cada dia mostra a maior contagem entre o celular e o app de saúde, para nenhum passo contar duas vezes.",
    es: "Cada día muestra el mayor recuento entre el teléfono y la app de salud, para no contar ningún paso dos veces.",
  },
  activeKcal: { en: "Active calories", pt: "Calorias ativas", es: "Calorías activas" },
  activeKcalUnit: { en: "kcal", pt: "kcal", es: "kcal" },
  activeKcalRule: {
    en: "An estimate from your activities, your other steps and your latest weight.",
    pt: "Uma estimativa a partir das atividades, dos outros passos e do seu último peso.",
    es: "Una estimación a partir de tus actividades, tus otros pasos y tu último peso.",
  },
  water: { en: "water", pt: "água", es: "agua" },
  ofGoal: {
    en: "{{percent}} of the goal",
    pt: "{{percent}} da meta",
    es: "{{percent}} de la meta",
  },
  days: { en: "{{count}} days", pt: "{{count}} dias", es: "{{count}} días" },
  average: { en: "average", pt: "média", es: "media" },
  bestDay: { en: "best day", pt: "melhor dia", es: "mejor día" },
  daysAtGoal: { en: "days at goal", pt: "dias na meta", es: "días en la meta" },
  countSteps: { en: "Count your steps", pt: "Conte seus passos", es: "Cuenta tus pasos" },
  countStepsBody: {
    en: "Stomp needs your permission to read this phone's step counter.",
    pt: "O Stomp precisa da sua permissão para ler o contador de passos do celular.",
    es: "Stomp necesita tu permiso para leer el contador de pasos del teléfono.",
  },
  noStepCounter: {
    en: "This phone has no step counter. Steps can still come from your health store.",
    pt: "Este celular não tem contador de passos. Eles ainda podem vir do app de saúde.",
    es: "Este teléfono no tiene contador de pasos. Aún pueden venir de tu app de salud.",
  },
  allow: { en: "Allow", pt: "Permitir", es: "Permitir" },
  records: { en: "Personal records", pt: "Recordes pessoais", es: "Récords personales" },
  noRecords: {
    en: "Run 1 km to set one",
    pt: "Corra 1 km para ter um",
    es: "Corre 1 km para tener uno",
  },
  best: { en: "Best {{distance}}", pt: "Melhor {{distance}}", es: "Mejor {{distance}}" },
  fasterThan: {
    en: "{{gain}} faster than on {{day}}",
    pt: "{{gain}} a menos que em {{day}}",
    es: "{{gain}} menos que el {{day}}",
  },
});

export const loadTexts = defineTexts("trainingLoad", {
  trainingLoad: { en: "Training load", pt: "Carga de treino", es: "Carga de entreno" },
  resting: { en: "Resting", pt: "Em repouso", es: "En reposo" },
  restingDetail: {
    en: "Record or log an activity to see your fitness grow.",
    pt: "Grave ou registre uma atividade para ver seu condicionamento crescer.",
    es: "Graba o anota una actividad para ver crecer tu condición.",
  },
  fresh: { en: "Fresh", pt: "Com energia", es: "Con energía" },
  freshDetail: {
    en: "You are well rested. A good time to race or train hard.",
    pt: "Você descansou bem. Boa hora para competir ou treinar forte.",
    es: "Has descansado bien. Buen momento para competir o entrenar fuerte.",
  },
  steady: { en: "Steady", pt: "Estável", es: "Estable" },
  steadyDetail: {
    en: "This week is close to what your body is used to.",
    pt: "Esta semana está perto do que seu corpo está acostumado.",
    es: "Esta semana se parece a lo que tu cuerpo tiene por costumbre.",
  },
  building: { en: "Building", pt: "Evoluindo", es: "Progresando" },
  buildingDetail: {
    en: "You are training more than usual, which builds fitness.",
    pt: "Você está treinando mais que o habitual, o que melhora o condicionamento.",
    es: "Estás entrenando más de lo habitual, y eso mejora tu condición.",
  },
  strained: { en: "Strained", pt: "Sobrecarga", es: "Sobrecarga" },
  strainedDetail: {
    en: "This is far more than you are used to. Take a few easy days.",
    pt: "É muito mais do que o seu habitual. Tire alguns dias leves.",
    es: "Es mucho más de lo habitual para ti. Tómate unos días suaves.",
  },
  fitness: { en: "Fitness", pt: "Condicionamento", es: "Condición" },
  fitnessDetail: {
    en: "Your load over about six weeks",
    pt: "Sua carga em cerca de seis semanas",
    es: "Tu carga en unas seis semanas",
  },
  fatigue: { en: "Fatigue", pt: "Fadiga", es: "Fatiga" },
  fatigueDetail: {
    en: "Your load over about one week",
    pt: "Sua carga em cerca de uma semana",
    es: "Tu carga en una semana, más o menos",
  },
  form: { en: "Form", pt: "Forma", es: "Forma" },
  formDetail: {
    en: "Fitness less fatigue. Above zero you are rested.",
    pt: "Condicionamento menos fadiga. Acima de zero, há descanso.",
    es: "Condición menos fatiga. Por encima de cero, has descansado.",
  },
  rule: {
    en: "Each activity adds load for how long and how hard it was. This is a guide, not medical advice.",
    pt: "Cada atividade soma carga pela duração e pela intensidade. É uma orientação, não um conselho médico.",
    es: "Cada actividad suma carga según su duración e intensidad. Es una guía, no un consejo médico.",
  },
});
