import { LOGIN_CODE_LIFETIME_MINUTES as MINUTES } from '@tolka/common';

const TEMPLATES = new Map(
  Object.entries({
    en: {
      formatSubject: code => `${code} is your Tolka code`,
      instruction: 'Enter this code in Tolka to continue:',
      footer: `It works once and expires in ${MINUTES} minutes. Never share it. If you didn’t ask for it, you can ignore this e-mail.`,
    },
    es: {
      formatSubject: code => `${code} es tu código de Tolka`,
      instruction: 'Introduce este código en Tolka para continuar:',
      footer: `Sirve una sola vez y caduca en ${MINUTES} minutos. No lo compartas. Si no lo has pedido, puedes ignorar este correo.`,
    },
    ja: {
      formatSubject: code => `Tolkaの確認コード：${code}`,
      instruction: '続けるには、このコードをTolkaに入力してください。',
      footer: `コードは1回のみ、${MINUTES}分間有効です。誰にも教えないでください。心当たりがない場合は、このメールを無視してください。`,
    },
    vi: {
      formatSubject: code => `${code} là mã Tolka của bạn`,
      instruction: 'Nhập mã này vào Tolka để tiếp tục:',
      footer: `Mã chỉ dùng được một lần và hết hạn sau ${MINUTES} phút. Đừng chia sẻ mã với ai. Nếu bạn không yêu cầu mã, hãy bỏ qua email này.`,
    },
  }),
);

/** Returns `{subject, text, html}` in `languageCode`, or in English where there is no template. */
export function composeLoginCodeMail(code, languageCode) {
  const language = TEMPLATES.has(languageCode) ? languageCode : 'en';
  const { formatSubject, instruction, footer } = TEMPLATES.get(language);
  return {
    subject: formatSubject(code),
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: `<div lang="${language}" style="max-width:420px;margin:auto;padding:24px;font:16px/24px system-ui,sans-serif">
<p style="font-size:20px;font-weight:700">Tolka</p>
<p>${instruction}</p>
<p style="padding:20px;border-radius:16px;background:#EFF6FF;color:#0A5FD0;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>
<p style="font-size:14px">${footer}</p>
</div>`,
  };
}
