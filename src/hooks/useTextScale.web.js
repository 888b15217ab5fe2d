const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export default function useTextScale() {
  return scale;
}
