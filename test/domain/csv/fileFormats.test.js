import { parseChargeSessionCsv } from '../../../src/domain/csv/parseChargeSessionCsv';

const parseField = (text, fieldName, options) =>
  parseChargeSessionCsv(text, options).sessions.map(
    session => session[fieldName],
  );
const createDateFile = (...dates) =>
  `Date;kWh\n${dates.map(date => `${date};10`).join('\n')}`;

describe('the shape of the file', () => {
  test.each([
    ['commas', 'Date,kWh,Cost\n2026-03-14,12.5,1200.5'],
    [
      'semicolons and decimal commas',
      'Datum;kWh;Kosten\n2026-03-14;12,5;1.200,50',
    ],
    ['tabs', 'Date\tkWh\tCost\n2026-03-14\t12.5\t1,200.50'],
    [
      'a byte order mark and CRLF',
      '\uFEFF"Date","kWh","Cost"\r\n"2026-03-14","12.5","1200.5"\r\n',
    ],
    ['CR line endings', 'Date,kWh,Cost\r2026-03-14,12.5,1200.5\r'],
    [
      'upper case and padding',
      ' DATE , ENERGY (KWH) , COST \n 2026-03-14 , 12.5 , 1200.5 ',
    ],
    [
      'a split unit in the header',
      'Date,Energy k Wh,Cost\n2026-03-14,12.5,1200.5',
    ],
    ['empty rows', '\nDate,kWh,Cost\n,,\n\n2026-03-14,12.5,1200.5\n,,\n'],
    [
      'a title with other delimiters',
      'Charging, home, 2026\nFrom;01.03.2026\n\nDate;kWh;Cost\n2026-03-14;12,5;1200,5',
    ],
    [
      'units and signs in cells',
      "Date;Quantity;Paid\n2026-03-14;12.5 kWh;CHF 1'200.50",
    ],
    ['scientific notation', 'Date,kWh,Cost\n2026-03-14,1.25E+01,1200.5'],
    [
      'a stray quote inside a cell',
      'Date,Note,kWh,Cost\n2026-03-14,"the "big" one",12.5,1200.5',
    ],
  ])('%s give the same session', (description, text) => {
    expect(parseChargeSessionCsv(text)).toMatchObject({
      sessions: [{ date: '2026-03-14', kwh: 12.5, cost: 1200.5 }],
      skippedRows: [],
    });
  });

  test('multi-line cells survive the boundaries between chunks', () => {
    const notes = Array.from(
      { length: 3000 },
      (_, index) => `a,"b"\n${'c'.repeat(index % 50)}${index}`,
    );
    const rows = notes.map(
      note => `2026-03-14,10,"${note.replaceAll('"', '""')}"`,
    );

    expect(
      parseField(`\uFEFFDate,kWh,Note\r\n${rows.join('\r\n')}`, 'note'),
    ).toEqual(notes);
  });

  test.each([
    ['an empty file', ' \n', 'The file is empty'],
    ['prose', 'Dear owner,\nthank you.', 'No table'],
    ['JSON', '{"date":"2026-03-14",\n"kwh":10}', 'No table'],
    [
      'an unclosed quote',
      'Date,kWh,Note\n2026-03-14,10,"open\n2026-03-15,11,x',
      'Row 2 has a quotation mark',
    ],
    [
      '200,001 rows',
      `Date,kWh\n${'2026-03-14,1\n'.repeat(200_001)}`,
      'limit of 200,000 rows',
    ],
  ])('%s is refused with its cause', (description, text, message) => {
    expect(() => parseChargeSessionCsv(text)).toThrow(message);
  });
});

describe('dates', () => {
  test.each([
    '2026-03-14T23:30:00-08:00',
    '2026-03-14T00:10:00Z',
    '2026/3/14',
    '14.03.2026 23:30',
    '14.3.26',
    '14/03/2026',
    '3/14/2026 11:30 PM',
    '23:30 14/03/2026',
    'Mar 14, 2026',
    'Saturday, March 14th, 2026',
    '14-Mar-26',
    'Sa., 14. März 2026',
    'Sat Mar 14 23:30:00 2026',
    '20260314',
    '46095',
  ])('"%s" is March 14, 2026', cell => {
    expect(parseField(createDateFile(cell), 'date')).toEqual(['2026-03-14']);
  });

  test('one date with a day above 12 decides the order of the others', () => {
    expect(
      parseField(createDateFile('03/04/2026', '03/25/2026'), 'date'),
    ).toEqual(['2026-03-04', '2026-03-25']);
  });

  test('dotted dates have the day first', () => {
    expect(parseField(createDateFile('03.04.2026'), 'date')).toEqual([
      '2026-04-03',
    ]);
  });

  test('the header can state the order', () => {
    expect(parseField('Date (MM/DD/YYYY),kWh\n03/04/2026,10', 'date')).toEqual([
      '2026-03-04',
    ]);
  });

  test.each([
    ['no date decides it', ['03/04/2026', '05/04/2026']],
    ['the dates contradict each other', ['25/04/2026', '04/25/2026']],
    [
      'only a date with another separator decides it',
      ['25.04.2026', '03/04/2026'],
    ],
    ['the year could be first', ['26-03-14']],
  ])('the order is asked when %s', (description, dates) => {
    expect(parseChargeSessionCsv(createDateFile(...dates))).toMatchObject({
      sessions: [],
      questions: [{ id: 'dateOrder' }],
    });
  });

  test.each([
    ['dmy', '2026-04-03'],
    ['mdy', '2026-03-04'],
  ])('the answer %s gives %s', (dateOrder, date) => {
    expect(
      parseField(createDateFile('03/04/2026'), 'date', { dateOrder }),
    ).toEqual([date]);
  });
});

describe('a number such as 1,250', () => {
  test('is a decimal in a column of kWh', () => {
    expect(parseField('Date;kWh\n2026-03-14;1,250', 'kwh')).toEqual([1.25]);
  });

  test('follows the other numbers of its column', () => {
    expect(
      parseField(
        'Date;kWh;Cost\n2026-03-14;10;1,250\n2026-03-15;10;980.5',
        'cost',
      ),
    ).toEqual([1250, 980.5]);
  });

  test('follows the other columns', () => {
    expect(parseField('Date;kWh;Cost\n2026-03-14;10,5;1,250', 'cost')).toEqual([
      1.25,
    ]);
  });

  test('is a whole number in an odometer column', () => {
    expect(
      parseField('Date;kWh;Odometer\n2026-03-14;10,5;1,250', 'odometer'),
    ).toEqual([1250]);
  });

  test.each([
    ['nothing decides it', 'Date;kWh;Cost\n2026-03-14;10;1,250'],
    ['it counts watt-hours', 'Date;Wh\n2026-03-14;1,250'],
    ['the columns disagree', 'Date;kWh;Cost\n2026-03-14;1,250;370.20'],
  ])('is asked about when %s', (description, text) => {
    expect(parseChargeSessionCsv(text)).toMatchObject({
      sessions: [],
      questions: [{ id: 'decimalSeparator' }],
    });
  });

  test.each([
    [',', 1.25],
    ['.', 1250],
  ])('with the answer "%s" is %d', (decimalSeparator, cost) => {
    expect(
      parseField('Date;kWh;Cost\n2026-03-14;10;1,250', 'cost', {
        decimalSeparator,
      }),
    ).toEqual([cost]);
  });
});

describe('large energy values without a unit', () => {
  const text = 'Date,Energy\n2026-03-14,8500';

  test('are asked about', () => {
    expect(parseChargeSessionCsv(text)).toMatchObject({
      sessions: [],
      questions: [{ id: 'energyUnit' }],
    });
  });

  test('are converted when they are watt-hours', () => {
    expect(parseField(text, 'kwh', { energyUnit: 'wh' })).toEqual([8.5]);
  });
});
