import { defineTexts } from "../../i18n/texts";

export const mealTexts = defineTexts("meals", {
  food: { en: "Food", pt: "Alimentação", es: "Comida" },
  diary: { en: "Food diary", pt: "Refeições", es: "Comidas" },
  breakfast: { en: "Breakfast", pt: "Café da manhã", es: "Desayuno" },
  lunch: { en: "Lunch", pt: "Almoço", es: "Almuerzo" },
  snack: { en: "Snack", pt: "Lanche", es: "Merienda" },
  dinner: { en: "Dinner", pt: "Jantar", es: "Cena" },
  calories: { en: "Calories", pt: "Calorias", es: "Calorías" },
  proteinG: { en: "Protein", pt: "Proteína", es: "Proteína" },
  carbG: { en: "Carbs", pt: "Carbos", es: "Hidratos" },
  fatG: { en: "Fat", pt: "Gordura", es: "Grasa" },
  kcal: { en: "{{kcal}} kcal", pt: "{{kcal}} kcal", es: "{{kcal}} kcal" },
  grams: { en: "{{grams}} g", pt: "{{grams}} g", es: "{{grams}} g" },
  kcalOf: {
    en: "{{eaten}} of {{target}} kcal",
    pt: "{{eaten}} de {{target}} kcal",
    es: "{{eaten}} de {{target}} kcal",
  },
  gramsOf: {
    en: "{{eaten}} of {{target}} g",
    pt: "{{eaten}} de {{target}} g",
    es: "{{eaten}} de {{target}} g",
  },
  kcalLeft: {
    en: "{{kcal}} left of {{target}}",
    pt: "Restam {{kcal}} de {{target}}",
    es: "Quedan {{kcal}} de {{target}}",
  },
  kcalOver: {
    en: "{{kcal}} over {{target}}",
    pt: "{{kcal}} acima de {{target}}",
    es: "{{kcal}} por encima de {{target}}",
  },
  logMeal: { en: "Log a meal", pt: "Registrar refeição", es: "Anotar comida" },
  editMeal: { en: "Edit meal", pt: "Editar refeição", es: "Editar comida" },
  noMeals: {
    en: "No meals on this day",
    pt: "Sem refeições neste dia",
    es: "Sin comidas este día",
  },
  noMealsBody: {
    en: "Log one with a few words, a photo or its foods.",
    pt: "Registre uma com poucas palavras, uma foto ou os alimentos.",
    es: "Anota una con unas palabras, una foto o sus alimentos.",
  },
  description: { en: "What did you eat?", pt: "O que você comeu?", es: "¿Qué comiste?" },
  emptyMeal: {
    en: "Add a few words, a food or a photo.",
    pt: "Adicione algumas palavras, um alimento ou uma foto.",
    es: "Añade unas palabras, un alimento o una foto.",
  },
  savedMeals: { en: "Saved meals", pt: "Refeições salvas", es: "Comidas guardadas" },
  recentMeals: { en: "Recent meals", pt: "Refeições recentes", es: "Comidas recientes" },
  keepMeal: {
    en: "Keep as a saved meal",
    pt: "Guardar como refeição salva",
    es: "Añadir a comidas guardadas",
  },
  forgetMeal: {
    en: "Remove {{name}} from saved meals",
    pt: "Remover {{name}} das refeições salvas",
    es: "Quitar {{name}} de las comidas guardadas",
  },
});

export const foodTexts = defineTexts("foods", {
  addFood: { en: "Add food", pt: "Adicionar alimento", es: "Añadir alimento" },
  searchFoods: { en: "Search foods", pt: "Buscar alimentos", es: "Buscar alimentos" },
  searchHint: {
    en: "Try “banana” or “cooked rice”",
    pt: "Tente “banana” ou “arroz cozido”",
    es: "Prueba con «manzana» o «arroz cocido»",
  },
  noMatch: {
    en: "No food matches",
    pt: "Nenhum alimento encontrado",
    es: "Ningún alimento coincide",
  },
  noMatchBody: {
    en: "Try fewer words, scan the barcode or type the figures.",
    pt: "Tente menos palavras ou o nome em inglês, leia o código de barras ou digite os valores.",
    es: "Prueba con menos palabras o el nombre en inglés, escanea el código o escribe los valores.",
  },
  tableCredit: {
    en: "Works offline. Data: USDA National Nutrient Database, release 28 (public domain).",
    pt: "Funciona offline. Dados: USDA National Nutrient Database, versão 28 (domínio público). Nomes comuns traduzidos por IA.",
    es: "Funciona sin conexión. Datos: USDA National Nutrient Database, versión 28 (dominio público). Nombres comunes traducidos por IA.",
  },
  per100G: {
    en: "{{kcal}} kcal per 100 g",
    pt: "{{kcal}} kcal por 100 g",
    es: "{{kcal}} kcal por 100 g",
  },
  scan: { en: "Scan barcode", pt: "Ler código", es: "Escanear código" },
  typeFigures: { en: "Type the figures", pt: "Digitar valores", es: "Escribir valores" },
  portion: { en: "Portion", pt: "Porção", es: "Ración" },
  amount: { en: "Amount", pt: "Quantidade", es: "Cantidad" },
  gramUnit: { en: "Grams", pt: "Gramas", es: "Gramos" },
  name: { en: "Name", pt: "Nome", es: "Nombre" },
  barcode: { en: "Or type its digits", pt: "Ou digite os números", es: "O escribe sus dígitos" },
  badBarcode: {
    en: "A barcode has 8 to 14 digits.",
    pt: "Um código de barras tem de 8 a 14 números.",
    es: "Un código de barras tiene entre 8 y 14 dígitos.",
  },
  lookUp: { en: "Look up", pt: "Consultar", es: "Consultar" },
  unknownProduct: {
    en: "Open Food Facts has no figures for this product",
    pt: "O Open Food Facts não tem os valores deste produto",
    es: "Open Food Facts no tiene los valores de este producto",
  },
  lookUpFailed: {
    en: "Can't reach Open Food Facts. Try again in a minute.",
    pt: "Sem contato com o Open Food Facts. Tente de novo em um minuto.",
    es: "No hay conexión con Open Food Facts. Inténtalo en un minuto.",
  },
  cameraDenied: {
    en: "Allow the camera to scan barcodes",
    pt: "Permita a câmera para ler códigos de barras",
    es: "Permite la cámara para escanear códigos",
  },
  productCredit: {
    en: "The barcode is sent to Open Food Facts, whose data is under the Open Database License.",
    pt: "O código é enviado ao Open Food Facts, cujos dados estão sob a Open Database License.",
    es: "El código se envía a Open Food Facts, cuyos datos están bajo la Open Database License.",
  },
});

export const waterTexts = defineTexts("water", {
  water: { en: "Water", pt: "Água", es: "Agua" },
  litresOf: {
    en: "{{drunk}} of {{goal}} L",
    pt: "{{drunk}} de {{goal}} L",
    es: "{{drunk}} de {{goal}} L",
  },
  litres: { en: "{{litres}} L", pt: "{{litres}} L", es: "{{litres}} L" },
  ml: { en: "{{ml}} ml", pt: "{{ml}} ml", es: "{{ml}} ml" },
  addMl: {
    en: "Add {{ml}} ml of water",
    pt: "Adicionar {{ml}} ml de água",
    es: "Añadir {{ml}} ml de agua",
  },
  otherAmount: {
    en: "Log another amount",
    pt: "Registrar outra quantidade",
    es: "Anotar otra cantidad",
  },
  when: { en: "When", pt: "Quando", es: "Cuándo" },
  noDrinks: {
    en: "Tap an amount to log your first drink.",
    pt: "Toque em uma quantidade para registrar o primeiro copo.",
    es: "Toca una cantidad para anotar el primer vaso.",
  },
});

export const nutritionPlanTexts = defineTexts("nutritionPlan", {
  plan: { en: "Nutrition plan", pt: "Plano alimentar", es: "Plan de nutrición" },
  meals: { en: "Meals", pt: "Refeições", es: "Comidas" },
  fromPlan: { en: "From your plan", pt: "Do seu plano", es: "De tu plan" },
  dailyTargets: { en: "Daily targets", pt: "Metas diárias", es: "Objetivos diarios" },
  editTargets: { en: "Edit targets", pt: "Editar metas", es: "Editar objetivos" },
  macroHint: {
    en: "A macro left empty gets a balanced share of the calories.",
    pt: "Um macro em branco recebe uma parte equilibrada das calorias.",
    es: "Un macro en blanco recibe una parte equilibrada de las calorías.",
  },
  notes: { en: "Notes", pt: "Observações", es: "Notas" },
  assignedBy: {
    en: "Assigned by {{name}}",
    pt: "Definido por {{name}}",
    es: "Asignado por {{name}}",
  },
  assignedBody: {
    en: "It sets your diary's targets. Your own plan returns when it ends.",
    pt: "Ele define as metas do seu diário. Seu plano volta quando ele terminar.",
    es: "Marca los objetivos de tu diario. Tu plan vuelve cuando termine.",
  },
});
