/**
 * iCloud in memory, behind the same interface as the Swift module, so that the real store runs on
 * it. It follows CloudKit's documented behaviour, and has not been compared with the service.
 */
export function fakeICloud({ pageSize = 7, maxRecords = 400, maxBytes = 2_000_000 } = {}) {
  const accounts = new Map();
  const tokens = new Map();
  let counter = 0;

  /** `log` lists each write's record name; an entry is stale once that record is written again. */
  const newZone = () => ({ records: new Map(), lastWrite: new Map(), log: [] });

  function account(name = 'home') {
    if (!accounts.has(name)) accounts.set(name, { zone: null, erased: false, full: false });
    return accounts.get(name);
  }

  function write(zone, name, fields) {
    if (fields) zone.records.set(name, { ...fields, tag: `tag-${++counter}` });
    else zone.records.delete(name);
    zone.lastWrite.set(name, zone.log.push(name) - 1);
  }

  const error = (code) => ({ error: { code } });
  const noZone = (at) => !at.zone && error(at.erased ? 'userDeletedZone' : 'zoneNotFound');

  const view = (record, fields) => ({
    value: {
      systemFields: record.tag,
      ...(fields.includes('payload') && 'payload' in record && { payload: record.payload }),
      ...(fields.includes('file') && record.file && { file: record.file.slice() }),
    },
  });

  function save(at, name, systemFields, fields) {
    const current = at.zone.records.get(name);
    if (!/^[!-~]{1,255}$/.test(name)) return error('invalidArguments');
    if (!current && systemFields) return error('unknownItem');
    if (current && current.tag !== systemFields) return error('serverRecordChanged');
    if (at.full) return error('quotaExceeded');
    write(at.zone, name, fields);
    return { value: true };
  }

  function changes({ zone }, token, limit) {
    const from = token === null ? { zone, position: 0 } : tokens.get(token);
    if (from?.zone !== zone) return error('changeTokenExpired');
    const names = [];
    let { position } = from;
    for (; position < zone.log.length && names.length < Math.min(limit, pageSize); position++) {
      if (zone.lastWrite.get(zone.log[position]) === position) names.unshift(zone.log[position]);
    }
    tokens.set(`token-${++counter}`, { zone, position });
    const kept = names.filter((name) => zone.records.has(name));
    return {
      value: {
        records: Object.fromEntries(
          kept.map((name) => [name, view(zone.records.get(name), ['payload'])]),
        ),
        deleted: token === null ? [] : names.filter((name) => !zone.records.has(name)),
        token: `token-${counter}`,
        moreComing: position < zone.log.length,
      },
    };
  }

  function connect(signedInAs = 'home') {
    const listeners = new Set<() => void>();

    /** `work` gets the account, a way to answer for each name, and the failure of a single record. */
    async function request(method, names, work) {
      client.calls.push(method);
      const fault = (await client.fault?.(method, names)) ?? {};
      const { how = 'thrown', only = names, ...failure } = fault;
      if (how === 'hang') return new Promise(() => {});
      if (client.offline) return error('networkUnavailable');
      if (client.account === null) return error('notAuthenticated');
      if (how === 'thrown' && failure.code) return { error: failure };

      const at = account(client.account);
      const fails = (name) => ['record', 'nested'].includes(how) && only.includes(name);
      const each = (handle) =>
        names.length > maxRecords
          ? error('limitExceeded')
          : {
              value: Object.fromEntries(
                names.map((name, index) => [
                  name,
                  fails(name) ? { error: failure } : noZone(at) || handle(name, index),
                ]),
              ),
            };
      const reply = work(at, each, how === 'record' && { error: failure });
      await fault.afterwards?.();
      if (how === 'lost') return error('serverResponseLost');
      if (how !== 'nested') return reply;
      const failed = names.length ? only : ['zone'];
      const parts = Object.fromEntries(failed.map((name) => [name, failure]));
      return { error: { code: 'partialFailure', parts } };
    }

    const client = {
      account: signedInAs,
      status: 'available',
      offline: false,
      /** The name of each request that would have used the network. */
      calls: [],
      /**
       * Runs before each request, and may return `{ code, retryAfter, how, only, afterwards }`.
       * `how` is `thrown` (the default), `record` or `nested` (for the names in `only`), `lost`
       * (done, with no reply) or `hang`. `afterwards` runs before the reply is given.
       */
      fault: undefined,

      signIn(name, status = 'available') {
        Object.assign(client, { account: name, status });
        listeners.forEach((listener) => listener());
      },
      addListener(_, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      accountStatus: async () => ({ value: client.account === null ? 'noAccount' : client.status }),
      userRecordName: async () =>
        client.account === null ? error('notAuthenticated') : { value: `_${client.account}` },

      saveZone: () =>
        request('saveZone', [], (at) => {
          Object.assign(at, { zone: at.zone ?? newZone(), erased: false });
          return { value: true };
        }),
      fetchChanges: (token, limit) =>
        request('fetchChanges', [], (at, _, failure) => {
          const reply = noZone(at) || changes(at, token, limit);
          const [first] = Object.keys(reply.value?.records ?? {});
          if (failure && first) reply.value.records[first] = failure;
          return reply;
        }),
      fetchRecords: (names, fields) =>
        request('fetchRecords', names, ({ zone }, each) =>
          each((name) =>
            zone.records.has(name) ? view(zone.records.get(name), fields) : error('unknownItem'),
          ),
        ),
      saveRecords(drafts) {
        if (drafts.some((draft) => Object.values(draft).some((one) => typeof one !== 'string'))) {
          return Promise.reject(new Error('The Swift module takes only strings'));
        }
        const bytes = drafts.reduce((sum, { payload }) => sum + Buffer.byteLength(payload), 0);
        const names = drafts.map(({ name }) => name);
        return request('saveRecords', names, (at, each) =>
          bytes > maxBytes
            ? error('limitExceeded')
            : each((name, index) => {
                const { systemFields, payload } = drafts[index];
                return save(at, name, systemFields, { payload });
              }),
        );
      },
      saveFile: (name, bytes) =>
        request('saveFile', [name], (at, each) =>
          each(() => save(at, name, undefined, { file: bytes.slice() })),
        ),
      deleteRecords: (names) =>
        request('deleteRecords', names, ({ zone }, each) =>
          each((name) => {
            if (!zone.records.has(name)) return error('unknownItem');
            write(zone, name, null);
            return { value: true };
          }),
        ),
    };
    return client;
  }

  return {
    connect,
    account,
    /** The stored record names that start with a prefix. */
    names: (prefix, name = 'home') =>
      [...(account(name).zone?.records.keys() ?? [])].filter((one) => one.startsWith(prefix)),
    payload: (name) => account().zone.records.get(name).payload,
    /** Writes as some other program would. A null payload removes the record. */
    plant: (name, payload) => write(account().zone, name, payload === null ? null : { payload }),
    expireTokens: () => tokens.clear(),
    /** What deleting the app's data in iCloud's storage settings does. */
    erase: (name = 'home') => Object.assign(account(name), { zone: null, erased: true }),
  };
}

/** A fault for the next call of one method only. */
export function once(method, fault) {
  let used = false;
  return (called, names) => {
    if (used || called !== method) return undefined;
    used = true;
    return typeof fault === 'function' ? fault(names) : fault;
  };
}
