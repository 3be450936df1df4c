import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { Circle, Path, Rect } from 'react-native-svg';
import { BarChart } from '../../../src/components/charts/BarChart';
import { LineChart } from '../../../src/components/charts/LineChart';
import { LIGHT_THEME } from '../../../src/config/theme';

const FRAME_PROPS = { description: 'A test chart', formatY: String };

function renderLineChart(yValues, chartProps) {
  const points = yValues.map((y, x) => ({ x, y }));
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <LineChart
        {...FRAME_PROPS}
        series={[{ points, color: 'accent' }]}
        xTicks={[]}
        {...chartProps}
      />
    </ThemeProvider>,
  );
}

function renderBarChart(valueLists) {
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <BarChart
        {...FRAME_PROPS}
        bars={valueLists.map((values, index) => ({
          label: `Bar ${index}`,
          values,
        }))}
        seriesColors={['accent', 'chartSeries2']}
      />
    </ThemeProvider>,
  );
}

function listShapes(type) {
  return screen.UNSAFE_queryAllByType(type).map(shape => shape.props);
}

/** Returns the y coordinate of each point of the line. The plot spans 12 (top) to 144 (bottom). */
function listLineYs() {
  const [{ d }] = listShapes(Path);
  return d.split('L').map(point => Number(point.split(' ')[1]));
}

describe('LineChart', () => {
  test('has a text equivalent', () => {
    renderLineChart([1, 2]);

    expect(screen.getByRole('img', { name: 'A test chart' })).toBeOnTheScreen();
  });

  test('draws one point as a dot at mid height', () => {
    renderLineChart([50]);

    expect(listShapes(Circle)).toMatchObject([{ cy: 78 }]);
  });

  test('draws equal values as a level line at mid height', () => {
    renderLineChart([50, 50, 50]);

    expect(listLineYs()).toEqual([78, 78, 78]);
  });

  test('draws negative values inside the plot', () => {
    renderLineChart([-30, -15, 0]);

    expect(listLineYs()).toEqual([144, 78, 12]);
  });

  describe('with onTouchX', () => {
    const RIGHT_EDGE_X = 308;

    function startTouch() {
      const onTouchX = jest.fn();
      renderLineChart([1, 2, 3], { onTouchX });
      sendTouch('responderGrant', { pageX: 100, pageY: 100 });
      return onTouchX;
    }

    function sendTouch(eventName, position) {
      fireEvent(screen.getByRole('img'), eventName, {
        nativeEvent: { locationX: RIGHT_EDGE_X, ...position },
      });
    }

    test('a tap reports the x value under it', () => {
      const onTouchX = startTouch();

      sendTouch('responderRelease');

      expect(onTouchX).toHaveBeenCalledWith(2);
    });

    test('a horizontal drag reports the x value under it', () => {
      const onTouchX = startTouch();

      sendTouch('responderMove', { pageX: 140, pageY: 104 });

      expect(onTouchX).toHaveBeenCalledWith(2);
    });

    test('a vertical drag reports nothing', () => {
      const onTouchX = startTouch();

      sendTouch('responderMove', { pageX: 110, pageY: 140 });

      expect(onTouchX).not.toHaveBeenCalled();
    });
  });
});

describe('BarChart', () => {
  test('draws one bar at the maximum width', () => {
    renderBarChart([[30]]);

    expect(listShapes(Rect)).toMatchObject([{ y: 12, height: 132, width: 32 }]);
  });

  test('draws equal values at equal heights', () => {
    renderBarChart([[30], [30]]);

    expect(listShapes(Rect)).toMatchObject([{ height: 132 }, { height: 132 }]);
  });

  test('draws a negative value downward from zero', () => {
    renderBarChart([[20], [-10]]);

    expect(listShapes(Rect)).toMatchObject([
      { y: expect.closeTo(12), height: expect.closeTo(88) },
      { y: expect.closeTo(100), height: expect.closeTo(44) },
    ]);
  });

  test('stacks the values of one bar with a gap', () => {
    renderBarChart([[15, 15]]);

    expect(listShapes(Rect)).toMatchObject([
      { y: 78, height: 66 },
      { y: 12, height: 64 },
    ]);
  });

  test('draws no bars when every value is zero', () => {
    renderBarChart([[0], [0]]);

    expect(listShapes(Rect)).toEqual([]);
  });
});
