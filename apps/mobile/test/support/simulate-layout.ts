// Jest has no layout engine, and LegendList renders no rows before its first layout event. These
// hooks send one on mount: a scroll view fills the window, and any other view is one row high.
import { Dimensions, ScrollView, View } from 'react-native';
import { PHONE_WINDOW, setWindowSize } from './window-size';

const ROW_HEIGHT = 72;

function emitLayoutEvent(component, height: number) {
  const { width } = Dimensions.get('window');
  component.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

ScrollView.prototype.componentDidMount = function () {
  emitLayoutEvent(this, Dimensions.get('window').height);
};

View.prototype.componentDidMount = function () {
  emitLayoutEvent(this, ROW_HEIGHT);
};

beforeEach(() => setWindowSize(PHONE_WINDOW));
