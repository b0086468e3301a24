import { LIMITS, type Locale } from "@trainer/shared/schemas";

const SHORTEST = LIMITS.passwordMinLength;

const en = {
  title: "Poker Tournament Trainer",
  email: "Email",
  password: "Password",
  signIn: "Sign in",
  signUp: "Create an account",
  studyOnly: "For study only. Chips and recorded amounts have no cash value.",
  badLink: "This sign-in link is not valid. Go back to the app and try again.",
  required: "Fill in this field.",
  too_long: "That is too long.",
  email_invalid: "Enter an email address like name@example.com.",
  email_taken: "This email already has an account. Sign in instead.",
  password_too_short: `Use at least ${SHORTEST} characters.`,
  wrong_credentials: "The email or password is wrong.",
  too_many_attempts: "Too many failed attempts. Try again in 15 minutes."
};

export type HostedTexts = typeof en;

export const HOSTED_TEXTS: Record<Locale, HostedTexts> = {
  en,
  "zh-Hans": {
    title: "扑克锦标赛训练",
    email: "邮箱",
    password: "密码",
    signIn: "登录",
    signUp: "创建账号",
    studyOnly: "仅供学习。筹码和记录的金额均无现金价值。",
    badLink: "此登录链接无效。请返回应用重试。",
    required: "请填写此项。",
    too_long: "内容过长。",
    email_invalid: "请输入邮箱地址，例如 name@example.com。",
    email_taken: "此邮箱已注册，请直接登录。",
    password_too_short: `请至少输入 ${SHORTEST} 个字符。`,
    wrong_credentials: "邮箱或密码不正确。",
    too_many_attempts: "失败次数过多，请 15 分钟后再试。"
  },
  es: {
    title: "Entrenador de torneos de póker",
    email: "Correo electrónico",
    password: "Contraseña",
    signIn: "Iniciar sesión",
    signUp: "Crear una cuenta",
    studyOnly: "Solo para estudio. Las fichas y las cantidades registradas no tienen valor en dinero.",
    badLink: "Este enlace para iniciar sesión no es válido. Vuelve a la app e inténtalo de nuevo.",
    required: "Completa este campo.",
    too_long: "El texto es demasiado largo.",
    email_invalid: "Escribe un correo como nombre@example.com.",
    email_taken: "Este correo ya tiene una cuenta. Inicia sesión.",
    password_too_short: `Usa al menos ${SHORTEST} caracteres.`,
    wrong_credentials: "El correo o la contraseña no son correctos.",
    too_many_attempts: "Demasiados intentos fallidos. Inténtalo de nuevo en 15 minutos."
  }
};
