/** How many words and figures a screen has, in view or not. */
export default async function wordsOn(phone, name) {
  const text = await phone.find(`screen-${name}`).innerText();
  return text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word)).length;
}
