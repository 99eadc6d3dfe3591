import { defineTexts } from "../../i18n/texts";

export const composerTexts = defineTexts("postComposer", {
  newPost: { en: "New post", pt: "Nova publicação", es: "Nueva publicación" },
  editPost: { en: "Edit post", pt: "Editar publicação", es: "Editar publicación" },
  post: { en: "Post", pt: "Publicar", es: "Publicar" },
  postActivity: { en: "Post to the feed", pt: "Publicar no feed", es: "Publicar en el muro" },
  prompt: {
    en: "Share a run or a photo",
    pt: "Mostre um treino ou foto",
    es: "Comparte una carrera o foto",
  },
  groupPrompt: { en: "Write to the group", pt: "Escreva para o grupo", es: "Escribe al grupo" },
  text: { en: "Your post", pt: "Sua publicação", es: "Tu publicación" },
  textHint: { en: "How did it go?", pt: "Como foi?", es: "¿Qué tal fue?" },
  audience: { en: "Who can see it", pt: "Quem pode ver", es: "Quién puede verla" },
  followersDetail: {
    en: "Your followers and your friends",
    pt: "Seus seguidores e seus amigos",
    es: "Tus seguidores y tus amigos",
  },
  everyoneDetail: {
    en: "Anyone who opens your profile",
    pt: "Quem abrir seu perfil",
    es: "Cualquiera que abra tu perfil",
  },
  privateDetail: {
    en: "Only followers and friends while your profile is private",
    pt: "Só seguidores e amigos enquanto seu perfil for privado",
    es: "Solo seguidores y amigos mientras tu perfil sea privado",
  },
  activity: { en: "Activity", pt: "Atividade", es: "Actividad" },
  noActivity: { en: "None", pt: "Nenhuma", es: "Ninguna" },
  clipped: {
    en: "Your private zones are left out of the map and of the figures.",
    pt: "Suas zonas privadas ficam fora do mapa e dos números.",
    es: "Tus zonas privadas quedan fuera del mapa y de las cifras.",
  },
});
