import { parseChargeSessionCsv } from '../../../src/domain/csv/parseChargeSessionCsv';

const parseRows = (header, rows, options) =>
  parseChargeSessionCsv([header, ...rows].join('\n'), options);
const listCosts = ({ sessions }) => sessions.map(session => session.cost);

describe('skipped rows', () => {
  test.each([
    [',30,6', 'No date'],
    ['2026-02-30,30,6', 'The date cannot be read'],
    ['2027-01-11,30,6', 'The date is in the future'],
    ['1970-01-01,30,6', 'The date is before 1990'],
    ['Total,30,6', 'A total, not a session'],
    ['2026-03-14,0,0', 'No energy was charged'],
    ['2026-03-14,,3', 'No energy, only a fee of 3.00'],
    ['2026-03-14,lots,6', 'The energy is not a number of kWh'],
    ['2026-03-14,30 L,6', 'Fuel, not electricity'],
    ['2026-03-14,-30,6', 'The energy is negative'],
    ['2026-03-14,10001,6', 'More than 10,000 kWh'],
    ['2026-03-14,30,#DIV/0!', 'The cost cannot be read'],
    ['2026-03-14,30,-$6', 'The cost is negative'],
    ['2026-03-14,30,5,6', 'More cells than the header has'],
  ])('"%s" is skipped: %s', (row, reason) => {
    const result = parseRows('Date,kWh,Cost', ['2026-03-01,10,2', '', row], {
      today: '2027-01-10',
    });

    expect(result).toMatchObject({
      sessions: [{ kwh: 10 }],
      skippedRows: [{ rowNumber: 4, reason }],
    });
  });

  test('a totals row with a date is skipped', () => {
    const { sessions } = parseRows('ID,Date,kWh', [
      '1,2026-03-01,10',
      'Total,2026-03-31,10',
    ]);

    expect(sessions).toHaveLength(1);
  });

  test('a location named Total is not a totals row', () => {
    expect(
      parseRows('Location,Date,kWh', ['Total,2026-03-01,10']).sessions,
    ).toHaveLength(1);
  });

  test('a unit column excludes the rows in liters', () => {
    const { sessions } = parseRows(
      'Date,Amount,Unit',
      ['2026-03-01,30,kWh', '2026-03-02,40,L'],
      { columns: { energy: 1 } },
    );

    expect(sessions).toMatchObject([{ kwh: 30 }]);
  });

  test('the rows of other vehicles can be left out', () => {
    const { sessions } = parseRows(
      'Date,kWh,Vehicle',
      ['2026-03-01,30,Van', '2026-03-02,40,Coupe'],
      { vehicle: 'Coupe' },
    );

    expect(sessions).toMatchObject([{ kwh: 40 }]);
  });
});

describe('fees', () => {
  test('a fee joins the session with the same start time', () => {
    const result = parseRows('Start,kWh,Cost', [
      '2026-03-01 18:00,,0.2',
      '2026-03-01 18:00,10,0.1',
    ]);

    expect(listCosts(result)).toEqual([0.3]);
  });

  test.each(['2026-03-01', '2026-03-01 00:00:00'])(
    'a fee dated only "%s" joins no session',
    date => {
      expect(
        listCosts(
          parseRows('Date,kWh,Cost', [`${date},10,2`, `${date},,9.99`]),
        ),
      ).toEqual([2]);
    },
  );
});

describe('missing values', () => {
  test('the price fills a blank cost but not a free session', () => {
    const rows = [
      '2026-03-01,10,',
      '2026-03-02,10,0',
      '2026-03-03,10,Free',
      '2026-03-04,10,N/A',
    ];

    expect(
      listCosts(parseRows('Date,kWh,Cost', rows, { pricePerKwh: 0.25 })),
    ).toEqual([2.5, 0, 0, 2.5]);
  });

  test('the chosen type fills only a type that is not recognized', () => {
    const rows = ['AC', 'CCS Type 2', 'Level 1 AC', 'Schnelllader', 'Home'].map(
      type => `2026-03-01,10,${type}`,
    );

    const { sessions } = parseRows('Date,kWh,Type', rows, { type: 'L1' });

    expect(sessions.map(session => session.type)).toEqual([
      'L2',
      'DCFC',
      'L1',
      'DCFC',
      'L1',
    ]);
  });

  test.each(['80,20', '20,140', '0.2,0.8'])(
    'the percentages %s are left out',
    percents => {
      const { sessions } = parseRows('Date,kWh,SoC start,SoC end', [
        `2026-03-01,10,${percents}`,
      ]);

      expect(sessions).toMatchObject([{ startPct: null, endPct: null }]);
    },
  );

  test('a long location is cut without splitting an emoji', () => {
    const { sessions } = parseRows('Date,kWh,Location', [
      `2026-03-01,10,${'a'.repeat(99)}\u{1F50C}`,
    ]);

    expect(sessions[0].location).toBe('a'.repeat(99));
  });
});

describe('currencies', () => {
  const header = 'Date,kWh,Cost';
  const mixedRows = ['2026-03-01,10,€3.00', '2026-03-02,10,£4.00'];

  test.each([
    ['two currencies', mixedRows, {}],
    [
      'two kinds of dollar',
      ['2026-03-01,10,3 USD', '2026-03-02,10,4 CAD'],
      { logCurrency: '$' },
    ],
    [
      'a currency other than that of the log',
      ['2026-03-01,10,€3.00'],
      { logCurrency: '$' },
    ],
    [
      'a foreign amount among plain ones',
      ['2026-03-01,10,3', '2026-03-02,10,CHF 4'],
      { logCurrency: '€' },
    ],
  ])(
    '%s import nothing until the user chooses',
    (description, rows, options) => {
      expect(parseRows(header, rows, options)).toMatchObject({
        sessions: [],
        questions: [{ id: 'currency' }],
      });
    },
  );

  test('spellings of one currency raise no question', () => {
    const rows = ['2026-03-01,10,$3', '2026-03-02,10,4 USD'];

    expect(listCosts(parseRows(header, rows, { logCurrency: '$' }))).toEqual([
      3, 4,
    ]);
  });

  test('choosing one currency skips the rows in the other', () => {
    expect(parseRows(header, mixedRows, { currency: '£' })).toMatchObject({
      sessions: [{ cost: 4 }],
      skippedRows: [{ rowNumber: 2, reason: 'Another currency' }],
    });
  });

  test('ignoring the costs prices every row', () => {
    expect(
      listCosts(
        parseRows(header, mixedRows, { currency: 'ignore', pricePerKwh: 0.2 }),
      ),
    ).toEqual([2, 2]);
  });

  test('plain amounts from two countries are asked about', () => {
    const result = parseRows(`${header},Country`, [
      '2026-03-01,10,3,DE',
      '2026-03-02,10,45,NO',
    ]);

    expect(result).toMatchObject({
      sessions: [],
      questions: [{ id: 'country' }],
    });
  });
});
