import { createHealthSource } from '../healthSource';

const mockDenialCounts = new Map<string, number>();

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  aggregateRecord: jest.fn(),
  readRecords: jest.fn(),
}));
jest.mock('../../../../modules/stridejar-native/src/androidModule', () => ({
  androidModule: {
    readHealthDenialCount: async (recordType: string) => mockDenialCounts.get(recordType) ?? null,
    writeHealthDenialCount: async (recordType: string, denialCount: number) => {
      mockDenialCounts.set(recordType, denialCount);
    },
  },
}));

const healthConnect = jest.requireMock('react-native-health-connect');

const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
const READ_PUSHES = { accessType: 'read', recordType: 'WheelchairPushes' };
const READ_IN_BACKGROUND = { accessType: 'read', recordType: 'BackgroundAccessPermission' };
const TODAY = createInterval('2027-01-07T05:00:00Z', '2027-01-08T05:00:00Z');
const YESTERDAY = createInterval('2027-01-06T05:00:00Z', '2027-01-07T05:00:00Z');
const FORTY_DAYS_AGO = createInterval('2026-11-28T05:00:00Z', '2026-11-29T05:00:00Z');
const RECORD_TIMES = { startTime: '2027-01-07T12:00:00Z', endTime: '2027-01-07T12:30:00Z' };
const SENSOR_RECORD = { ...RECORD_TIMES, count: 700, metadata: { recordingMethod: 2 } };
const MANUAL_RECORD = { ...RECORD_TIMES, count: 1000, metadata: { recordingMethod: 3 } };
const PERMISSION_ERROR = Object.assign(new Error('Caller lacks permission'), {
  code: 'PERMISSION_ERROR',
});
const RATE_LIMIT_ERROR = Object.assign(new Error('API call quota exceeded'), {
  code: 'SERVICE_UNAVAILABLE',
});

function createInterval(startTime: string, endTime: string) {
  return { startAt: Date.parse(startTime), endAt: Date.parse(endTime) };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.setSystemTime(Date.parse('2027-01-07T13:00:00Z'));
  mockDenialCounts.clear();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.initialize.mockResolvedValue(true);
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS]);
  healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0 });
  healthConnect.readRecords.mockResolvedValue({ records: [], pageToken: null });
});

describe('readSteps', () => {
  it('returns 0 for an empty day without reading records', async () => {
    expect(await createHealthSource().readSteps([TODAY])).toEqual([{ ...TODAY, steps: 0 }]);
    expect(healthConnect.readRecords).not.toHaveBeenCalled();
  });

  it('returns one reading per interval, in order', async () => {
    healthConnect.aggregateRecord
      .mockResolvedValueOnce({ COUNT_TOTAL: 700 })
      .mockResolvedValueOnce({ COUNT_TOTAL: 9878 });

    expect(await createHealthSource().readSteps([TODAY, YESTERDAY])).toEqual([
      { ...TODAY, steps: 700 },
      { ...YESTERDAY, steps: 9878 },
    ]);
  });

  it('aggregates all origins up to the end of the day', async () => {
    await createHealthSource().readSteps([TODAY]);

    expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-07T05:00:00.000Z',
        endTime: '2027-01-08T05:00:00.000Z',
      },
    });
  });

  it.each([null, ''])(
    'subtracts the manual records of all pages up to the token %p',
    async (lastToken) => {
      healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 2700 });
      healthConnect.readRecords
        .mockResolvedValueOnce({ records: [SENSOR_RECORD, MANUAL_RECORD], pageToken: 'page-2' })
        .mockResolvedValueOnce({ records: [MANUAL_RECORD], pageToken: lastToken });

      expect(await createHealthSource().readSteps([TODAY])).toEqual([{ ...TODAY, steps: 700 }]);
      expect(healthConnect.readRecords).toHaveBeenLastCalledWith(
        'Steps',
        expect.objectContaining({ pageToken: 'page-2' }),
      );
    },
  );

  it('prorates a manual record that spans midnight', async () => {
    healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 950 });
    healthConnect.readRecords.mockResolvedValue({
      records: [
        { ...MANUAL_RECORD, startTime: '2027-01-07T02:00:00Z', endTime: '2027-01-07T06:00:00Z' },
      ],
    });

    expect(await createHealthSource().readSteps([TODAY])).toEqual([{ ...TODAY, steps: 700 }]);
  });

  it('returns 0 if the manual records exceed the aggregate', async () => {
    healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 700 });
    healthConnect.readRecords.mockResolvedValue({ records: [MANUAL_RECORD] });

    expect(await createHealthSource().readSteps([TODAY])).toEqual([{ ...TODAY, steps: 0 }]);
  });

  it('reads records again only after the aggregate has changed', async () => {
    const health = createHealthSource();

    for (const aggregateCount of [700, 700, 800]) {
      healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: aggregateCount });
      await health.readSteps([TODAY]);
    }

    expect(healthConnect.readRecords).toHaveBeenCalledTimes(2);
  });

  it('skips only the origin that holds an invalid record', async () => {
    const invalidRecordError = Object.assign(new Error('startTime must be before endTime.'), {
      code: 'ARGUMENT_VALIDATION_ERROR',
    });
    healthConnect.aggregateRecord.mockResolvedValue({
      COUNT_TOTAL: 1700,
      dataOrigins: ['android', 'app.fitness'],
    });
    healthConnect.readRecords
      .mockRejectedValueOnce(invalidRecordError)
      .mockRejectedValueOnce(invalidRecordError)
      .mockResolvedValueOnce({ records: [MANUAL_RECORD] });

    expect(await createHealthSource().readSteps([TODAY])).toEqual([{ ...TODAY, steps: 700 }]);
    expect(healthConnect.readRecords).toHaveBeenLastCalledWith(
      'Steps',
      expect.objectContaining({ dataOriginFilter: ['app.fitness'] }),
    );
  });

  it('does not query an empty interval', async () => {
    const skippedDate = { startAt: TODAY.startAt, endAt: TODAY.startAt };

    expect(await createHealthSource().readSteps([skippedDate])).toEqual([
      { ...skippedDate, steps: 0 },
    ]);
    expect(healthConnect.aggregateRecord).not.toHaveBeenCalled();
  });

  it('rejects without permission', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([]);

    await expect(createHealthSource().readSteps([TODAY])).rejects.toThrow('READ_STEPS');
  });

  it('rejects if a background read is refused', async () => {
    healthConnect.aggregateRecord.mockRejectedValue(PERMISSION_ERROR);

    await expect(createHealthSource().readSteps([TODAY])).rejects.toBe(PERMISSION_ERROR);
  });

  it('returns 0 for a day outside the readable history', async () => {
    healthConnect.aggregateRecord.mockRejectedValueOnce(PERMISSION_ERROR);

    expect(await createHealthSource().readSteps([FORTY_DAYS_AGO])).toEqual([
      { ...FORTY_DAYS_AGO, steps: 0 },
    ]);
  });

  it('rejects if the background read of an old day is refused', async () => {
    healthConnect.aggregateRecord.mockRejectedValue(PERMISSION_ERROR);

    await expect(createHealthSource().readSteps([FORTY_DAYS_AGO])).rejects.toBe(PERMISSION_ERROR);
  });

  it('returns the readable part of an interval that spans the history limit', async () => {
    const interval = { startAt: FORTY_DAYS_AGO.startAt, endAt: YESTERDAY.endAt };
    healthConnect.aggregateRecord
      .mockRejectedValueOnce(PERMISSION_ERROR)
      .mockResolvedValueOnce({ COUNT_TOTAL: 9000 });

    expect(await createHealthSource().readSteps([interval])).toEqual([
      { ...interval, steps: 9000 },
    ]);
    expect(healthConnect.aggregateRecord).toHaveBeenLastCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2026-12-09T13:00:00.000Z',
        endTime: '2027-01-07T05:00:00.000Z',
      },
    });
  });

  it('rejects at the first rate-limited aggregate', async () => {
    healthConnect.aggregateRecord.mockRejectedValue(RATE_LIMIT_ERROR);

    await expect(createHealthSource().readSteps([FORTY_DAYS_AGO, TODAY])).rejects.toBe(
      RATE_LIMIT_ERROR,
    );
    expect(healthConnect.aggregateRecord).toHaveBeenCalledTimes(1);
  });

  it('still subtracts manual records after a rate-limited page', async () => {
    const health = createHealthSource();
    healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 1700 });
    healthConnect.readRecords
      .mockRejectedValueOnce(RATE_LIMIT_ERROR)
      .mockResolvedValueOnce({ records: [MANUAL_RECORD] });
    await expect(health.readSteps([TODAY])).rejects.toBe(RATE_LIMIT_ERROR);

    expect(await health.readSteps([TODAY])).toEqual([{ ...TODAY, steps: 700 }]);
  });
});

describe('readWheelchairPushes', () => {
  beforeEach(() => {
    healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 300 });
  });

  it('returns 0 without its own permission', async () => {
    expect(await createHealthSource().readWheelchairPushes([TODAY])).toEqual([
      { ...TODAY, steps: 0 },
    ]);
  });

  it('aggregates pushes with its permission', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([READ_PUSHES]);

    expect(await createHealthSource().readWheelchairPushes([TODAY])).toEqual([
      { ...TODAY, steps: 300 },
    ]);
    expect(healthConnect.aggregateRecord).toHaveBeenCalledWith(
      expect.objectContaining({ recordType: 'WheelchairPushes' }),
    );
  });
});

describe('permissions', () => {
  function setDialogResult(permissions: object[]) {
    healthConnect.requestPermission.mockImplementation(async () => {
      healthConnect.getGrantedPermissions.mockResolvedValue(permissions);
      return permissions;
    });
  }

  beforeEach(() => {
    healthConnect.getGrantedPermissions.mockResolvedValue([]);
  });

  it.each([1, 2])('is unavailable with SDK status %i', async (sdkStatus) => {
    healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await createHealthSource().requestPermission()).toBe('unavailable');
    expect(healthConnect.initialize).not.toHaveBeenCalled();
  });

  it('is notRequested before the first dialog', async () => {
    expect(await createHealthSource().getPermissionStatus()).toBe('notRequested');
  });

  it('is granted if only background reads are declined', async () => {
    setDialogResult([READ_STEPS]);

    expect(await createHealthSource().requestPermission()).toBe('granted');
    expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_STEPS, READ_IN_BACKGROUND]);
  });

  it('is permanentlyDenied after the second denial, across launches', async () => {
    setDialogResult([]);

    expect(await createHealthSource().requestPermission()).toBe('denied');
    expect(await createHealthSource().requestPermission()).toBe('permanentlyDenied');
  });

  it('is denied after a grant is revoked', async () => {
    setDialogResult([READ_STEPS]);
    await createHealthSource().requestPermission();

    healthConnect.getGrantedPermissions.mockResolvedValue([]);

    expect(await createHealthSource().getPermissionStatus()).toBe('denied');
  });

  it('keeps the wheelchair permission separate from the steps permission', async () => {
    const health = createHealthSource();
    setDialogResult([READ_PUSHES]);

    expect(await health.requestWheelchairPermission()).toBe('granted');
    expect(await health.getPermissionStatus()).toBe('notRequested');
  });
});
