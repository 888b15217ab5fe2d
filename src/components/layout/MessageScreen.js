import Prompt from './Prompt';
import Screen from './Screen';
import ScrollBody from './ScrollBody';
import Stage from './Stage';

/** A screen that stands in for the whole app, and says why. */
export default function MessageScreen({ title, line, ...props }) {
  return (
    <Screen {...props}>
      <ScrollBody>
        <Stage>
          <Prompt title={title} line={line} />
        </Stage>
      </ScrollBody>
    </Screen>
  );
}
