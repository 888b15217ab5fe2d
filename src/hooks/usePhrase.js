import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { pickPhrase } from '../rules/session/phrases';

const lastDrawn = {};

function drawPhrase(context) {
  lastDrawn[context] = pickPhrase(context, lastDrawn[context], Math.random());
  return lastDrawn[context].text;
}

/** A phrase that stays for one visit to the screen. */
export default function usePhrase(context) {
  const navigation = useNavigation();
  const [text, setText] = useState(() => drawPhrase(context));

  useEffect(() => {
    let hasLeft = false;
    const stops = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && setText(drawPhrase(context))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, context]);

  return text;
}
