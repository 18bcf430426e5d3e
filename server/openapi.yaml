openapi: 3.1.0
info:
  title: Rackyield notification server
  version: 1.1.0
  description: >-
    Polls the marketplace for each registered installation, pushes alerts, and keeps uptime and
    activity history. Every failure has the Error body. Timestamps are ISO 8601 in UTC.
servers:
  - url: /
security:
  - installationToken: []

paths:
  /registration:
    put:
      operationId: putRegistration
      summary: Create or replace the installation's registration
      description: >-
        Idempotent. Checks a new key with the marketplace and a new proof of purchase with the
        store before saving. Saving keeps the alert state, so it repeats no alert. A registration
        of another installation with the same push token ends, and its history passes to this one.
        The activity of an earlier key is shown only to a key that lists one of its machines.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationRequest' }
      responses:
        '200':
          description: The saved registration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Registration' }
        '403':
          $ref: '#/components/responses/Error'
          description: '`proof_invalid` or `subscription_inactive`.'
        '422':
          $ref: '#/components/responses/Error'
          description: '`key_rejected`, `key_missing_permission` or `key_two_factor_required`.'
        '503':
          $ref: '#/components/responses/Error'
          description: '`marketplace_unavailable`, `store_unavailable` or `service_unavailable`.'
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getRegistration
      summary: Read the saved settings and whether alerts are working
      responses:
        '200':
          description: The registration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Registration' }
        '404': { $ref: '#/components/responses/NotRegistered' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRegistration
      summary: Delete the registration, and erase the installation's activity and uptime
      description: >-
        Idempotent. The key is deleted with its last registration. The history of registrations
        that ended earlier is erased too. A machine's uptime stays while another installation
        lists the machine.
      parameters:
        - name: keepHistory
          in: query
          description: Keeps activity and uptime for 90 days, as when the server ends a registration.
          schema: { type: boolean, default: false }
      responses:
        '204':
          description: The installation has no registration.
        default: { $ref: '#/components/responses/Error' }

  /subscription-check:
    post:
      operationId: checkSubscription
      summary: Ask the store about the registered subscription now
      description: >-
        For a downgrade that the phone has seen. The registration ends only if the store agrees,
        and its history is kept.
      responses:
        '200':
          description: The store's answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubscriptionCheck' }
        '404': { $ref: '#/components/responses/NotRegistered' }
        '503':
          $ref: '#/components/responses/Error'
          description: '`store_unavailable` or `service_unavailable`. The registration is unchanged.'
        default: { $ref: '#/components/responses/Error' }

  /acknowledgements:
    post:
      operationId: acknowledgeIncidents
      summary: Stop the reminders for the open outages of the given machines
      description: Idempotent. A machine without an open outage is ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcknowledgementRequest' }
      responses:
        '204':
          description: The outages are acknowledged.
        '404': { $ref: '#/components/responses/NotRegistered' }
        default: { $ref: '#/components/responses/Error' }

  /test-alert:
    post:
      operationId: sendTestAlert
      summary: Queue a test push for the installation
      responses:
        '202':
          description: The push is queued.
        '404': { $ref: '#/components/responses/NotRegistered' }
        '409':
          $ref: '#/components/responses/Error'
          description: '`push_token_disabled`.'
        default: { $ref: '#/components/responses/Error' }

  /uptime:
    get:
      operationId: getUptime
      summary: Read one month of uptime for the machines that the key lists
      description: After the registration has ended, it answers for as long as the history is kept.
      parameters:
        - name: month
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
        - $ref: '#/components/parameters/MachineId'
        - name: includeSlots
          in: query
          description: Adds `sampledSlots` to each incomplete day.
          schema: { type: boolean }
      responses:
        '200':
          description: Machines and days without samples are omitted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthlyUptime' }
        '404': { $ref: '#/components/responses/NotRegistered' }
        default: { $ref: '#/components/responses/Error' }

  /history:
    get:
      operationId: getHistory
      summary: Read one machine's history, or the fleet's occupancy by GPU model
      description: >-
        One machine has hourly values up to `30d`, and the fleet for `24h`. Other ranges have daily
        values. A machine that the key does not list has only gaps.
      parameters:
        - name: range
          in: query
          required: true
          schema: { type: string, enum: [24h, 7d, 30d, 1y] }
        - $ref: '#/components/parameters/MachineId'
      responses:
        '200':
          description: '`MachineHistory` with `machineId`, and `FleetHistory` without.'
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/MachineHistory'
                  - $ref: '#/components/schemas/FleetHistory'
        '404': { $ref: '#/components/responses/NotRegistered' }
        default: { $ref: '#/components/responses/Error' }

  /problems:
    get:
      operationId: getProblems
      summary: Read the outages and the health and idle problems in progress
      responses:
        '200':
          description: The problems as of the last successful poll.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProblemList' }
        '404': { $ref: '#/components/responses/NotRegistered' }
        default: { $ref: '#/components/responses/Error' }

  /events:
    get:
      operationId: getEvents
      summary: Read 90 days of activity, newest first, whether or not it was pushed
      parameters:
        - $ref: '#/components/parameters/MachineId'
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string, pattern: '^\d{1,13}-\d{1,18}$' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
        '404': { $ref: '#/components/responses/NotRegistered' }
        default: { $ref: '#/components/responses/Error' }

  /health/live:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        default: { $ref: '#/components/responses/Error' }

  /health/ready:
    get:
      operationId: getReadiness
      summary: Report that the database answers
      security: []
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        '503':
          $ref: '#/components/responses/Error'
          description: '`service_unavailable`.'
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    installationToken:
      type: http
      scheme: bearer
      description: 256 random bits as 64 hexadecimal digits, generated by the app at each sign-in.

  parameters:
    MachineId:
      name: machineId
      in: query
      description: Restricts the result to one machine.
      schema: { $ref: '#/components/schemas/MachineId' }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotRegistered:
      description: '`not_registered`: the installation has no registration.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [status]
            properties:
              status: { type: string, const: ok }

  schemas:
    MachineId: { type: string, pattern: '^\d{1,16}$', examples: ['31842'] }
    MachineIds:
      type: array
      maxItems: 5000
      items: { $ref: '#/components/schemas/MachineId' }
    Label:
      type: string
      description: Text that the host typed. PostgreSQL cannot store NUL or an unpaired surrogate.
      pattern: '^[^\u0000\p{Cs}]+$'
      maxLength: 40
    Month: { type: string, pattern: '^2\d{3}-(0[1-9]|1[0-2])$', examples: ['2027-01'] }
    TimeOfDay: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', examples: ['22:00'] }
    Timestamp: { type: string, format: date-time }
    NullableTimestamp: { type: [string, 'null'], format: date-time }
    Count: { type: integer, minimum: 0 }

    AlertSettings:
      type: object
      additionalProperties: false
      required: [rented, stopped, offline, tempEnabled, tempThresholdC]
      properties:
        rented: { type: boolean }
        stopped: { type: boolean }
        offline:
          type: boolean
          description: Also covers `online` and `missing`.
        tempEnabled: { type: boolean }
        tempThresholdC: { type: integer, minimum: 60, maximum: 95 }
        health:
          type: boolean
          description: Error, deverified, listing ending, low disk and GPU missing. Off if omitted.
        idle:
          type: boolean
          description: Off if omitted.
        rentalEnded:
          type: boolean
          description: Off if omitted.
        reminderMinutes:
          type: integer
          enum: [5, 15, 60]
          description: >-
            Repeats an offline push at this interval until the outage is acknowledged, muted or
            over, for 24 hours at most. No reminders if omitted.
        quietHours: { $ref: '#/components/schemas/QuietHours' }
        timeZone:
          type: string
          description: >-
            The phone's IANA time zone or fixed offset, for quiet hours and push text. UTC if
            omitted.
          pattern: '^[A-Za-z+-][A-Za-z0-9_+/:-]{0,63}$'
          examples: [Europe/Berlin, 'GMT+05:30']
        mutes:
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/Mute' }
        nicknames:
          type: object
          description: The names that pushes use, by machine id.
          maxProperties: 5000
          propertyNames: { $ref: '#/components/schemas/MachineId' }
          additionalProperties: { $ref: '#/components/schemas/Label' }
        sites:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/Site' }

    Site:
      type: object
      description: Machines at one location. Their simultaneous outage is one incident.
      additionalProperties: false
      required: [id, name, machineIds]
      properties:
        id: { $ref: '#/components/schemas/Label' }
        name: { $ref: '#/components/schemas/Label' }
        machineIds: { $ref: '#/components/schemas/MachineIds' }

    QuietHours:
      type: object
      description: >-
        From `start` (inclusive) to `end` (exclusive) in `timeZone`, possibly across midnight, every
        push except offline and temperature has no sound.
      additionalProperties: false
      required: [enabled, start, end]
      properties:
        enabled: { type: boolean }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }

    Mute:
      type: object
      additionalProperties: false
      required: [machineId, until]
      properties:
        machineId: { $ref: '#/components/schemas/MachineId' }
        until:
          type: [string, 'null']
          format: date-time
          maxLength: 40
          description: Null mutes the machine until the entry is removed.

    AppStoreProof:
      type: object
      additionalProperties: false
      required: [store, signedTransaction, environment]
      properties:
        store: { type: string, enum: [app_store] }
        signedTransaction: { type: string, pattern: '^[!-~]+$', maxLength: 32768 }
        environment: { type: string, enum: [Production, Sandbox] }

    PlayStoreProof:
      type: object
      additionalProperties: false
      required: [store, purchaseToken]
      properties:
        store: { type: string, enum: [play_store] }
        purchaseToken: { type: string, pattern: '^[!-~]+$', maxLength: 4096 }

    RegistrationRequest:
      type: object
      additionalProperties: false
      required: [apiKey, pushToken, platform, alertSettings, proofOfPurchase]
      properties:
        apiKey: { type: string, pattern: '^[!-~]+$', maxLength: 1024 }
        pushToken: { type: string, pattern: '^[!-~]+$', maxLength: 2048 }
        platform: { type: string, enum: [ios, android] }
        apnsEnvironment:
          type: string
          enum: [production, sandbox]
          description: iOS only. `production` if omitted.
        fcmMessageType:
          type: string
          enum: [data, notification]
          description: >-
            Android only. `data` states that the app has the `alerts-urgent` channel and displays
            data-only messages in the foreground. `notification` if omitted.
        alertSettings: { $ref: '#/components/schemas/AlertSettings' }
        proofOfPurchase:
          oneOf:
            - $ref: '#/components/schemas/AppStoreProof'
            - $ref: '#/components/schemas/PlayStoreProof'

    Registration:
      type: object
      additionalProperties: false
      required: [alertSettings, serverTime, lastSuccessfulPollAt, pollingError, deliveryError]
      properties:
        alertSettings: { $ref: '#/components/schemas/AlertSettings' }
        serverTime:
          $ref: '#/components/schemas/Timestamp'
          description: The server's clock at this response. Measure the last poll's age against it.
        lastSuccessfulPollAt:
          $ref: '#/components/schemas/Timestamp'
          description: The check at registration counts as the first poll.
        pollingError:
          description: >-
            Why the latest poll failed; null if it succeeded. `transient` and `provider_error` are
            marketplace faults, and one occurrence needs no action.
          type: [string, 'null']
          enum:
            - invalid_key
            - missing_permission
            - two_factor_required
            - unauthorized
            - transient
            - provider_error
            - null
        isMarketplaceRejectingKeys:
          type: boolean
          description: >-
            True while the marketplace rejects most keys, so that a rejection says nothing about
            this one. Otherwise omitted.
        deliveryError:
          description: >-
            `invalid_token`: APNs or FCM refused the push token, and nothing is sent until the next
            PUT. `rejected`: the latest push was refused for another reason, failed 5 times or
            expired.
          type: [string, 'null']
          enum: [invalid_token, rejected, null]

    SubscriptionCheck:
      type: object
      additionalProperties: false
      required: [isEntitled]
      properties:
        isEntitled:
          type: boolean
          description: If false, the registration has ended.

    AcknowledgementRequest:
      type: object
      additionalProperties: false
      required: [machineIds]
      properties:
        machineIds: { $ref: '#/components/schemas/MachineIds' }

    MonthlyUptime:
      type: object
      additionalProperties: false
      required: [month, machines]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        machines:
          type: array
          items: { $ref: '#/components/schemas/MachineUptime' }

    MachineUptime:
      type: object
      additionalProperties: false
      required: [machineId, days]
      properties:
        machineId: { $ref: '#/components/schemas/MachineId' }
        days:
          type: array
          description: In ascending date order.
          items: { $ref: '#/components/schemas/UptimeDay' }

    UptimeDay:
      type: object
      description: Totals of one UTC day, with at most one sample per 5-minute slot.
      additionalProperties: false
      required: [date, onlineSamples, totalSamples, occupancySamples, rentedSlotSum, knownSlotSum]
      properties:
        date: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
        onlineSamples: { $ref: '#/components/schemas/Count' }
        totalSamples: { $ref: '#/components/schemas/Count' }
        occupancySamples:
          $ref: '#/components/schemas/Count'
          description: Online samples in which at least one GPU slot was known.
        rentedSlotSum:
          $ref: '#/components/schemas/Count'
          description: Rented GPU slots, summed over the occupancy samples.
        knownSlotSum:
          $ref: '#/components/schemas/Count'
          description: Rented plus free GPU slots, summed over the occupancy samples.
        sampledSlots:
          type: array
          description: Runs of the day's 288 slots, each as its start and its exclusive end.
          items: { type: array, minItems: 2, maxItems: 2, items: { type: integer } }

    HistoryAxis:
      type: object
      description: Equal UTC intervals. The last one is in progress.
      required: [startsAt, stepMs, pointCount]
      properties:
        startsAt: { $ref: '#/components/schemas/Timestamp' }
        stepMs: { type: integer }
        pointCount: { type: integer }

    HistorySeries:
      type: array
      description: One value per interval, and null where nothing was measured.
      items: { type: [number, 'null'] }

    MachineHistory:
      allOf:
        - $ref: '#/components/schemas/HistoryAxis'
        - type: object
          required: [series]
          properties:
            series:
              type: object
              description: >-
                A sample stands for 5 minutes. The GPU counts are means over the online samples, the
                temperatures are those of the hottest GPU, and reliability and the asking price are
                the last known values of the interval.
              additionalProperties: false
              minProperties: 8
              properties:
                totalSamples: { $ref: '#/components/schemas/HistorySeries' }
                onlineSamples: { $ref: '#/components/schemas/HistorySeries' }
                rentedGpuCount: { $ref: '#/components/schemas/HistorySeries' }
                gpuCount: { $ref: '#/components/schemas/HistorySeries' }
                meanTempC: { $ref: '#/components/schemas/HistorySeries' }
                maxTempC: { $ref: '#/components/schemas/HistorySeries' }
                reliability: { $ref: '#/components/schemas/HistorySeries' }
                pricePerHour: { $ref: '#/components/schemas/HistorySeries' }

    FleetHistory:
      allOf:
        - $ref: '#/components/schemas/HistoryAxis'
        - type: object
          required: [models]
          properties:
            models:
              type: array
              items:
                type: object
                description: Occupancy is `rentedSlotSum` divided by `knownSlotSum`.
                additionalProperties: false
                required: [gpuName, rentedSlotSum, knownSlotSum]
                properties:
                  gpuName: { type: [string, 'null'] }
                  rentedSlotSum: { $ref: '#/components/schemas/HistorySeries' }
                  knownSlotSum: { $ref: '#/components/schemas/HistorySeries' }

    Details:
      type: object
      description: The values of an event or a problem. Each property names the kinds that have it.
      additionalProperties: false
      properties:
        rentedGpuCount: { type: integer, description: 'rented, rental_ended; offline, if known.' }
        addedGpuCount: { type: integer, description: rented. }
        endedGpuCount: { type: integer, description: rental_ended. }
        rentalType:
          type: [string, 'null']
          enum: [on_demand, interruptible, reserved, null]
          description: rented; null if the added GPUs differ in type.
        gpuCount: { type: integer, description: 'rented, rental_ended, gpu_missing, idle.' }
        expectedGpuCount: { type: integer, description: gpu_missing. }
        freeGpuCount: { type: integer, description: 'idle, unlisted.' }
        minRentalGpuCount:
          type: integer
          description: idle, if the smallest rental needs more GPUs than are free.
        outageDurationMs: { type: integer, description: online. }
        tempC: { type: number, description: temperature. }
        tempThresholdC: { type: integer, description: temperature. }
        errorText: { type: string, description: error. }
        listingEndsAt: { type: string, format: date-time, description: listing_ending. }
        diskFreeGb: { type: number, description: low_disk. }
        diskTotalGb: { type: number, description: low_disk. }
        diskRentableGb:
          type: number
          description: low_disk, if less than the free space; idle, if too little for a rental.
        reportCount: { type: integer, description: reported. }
        addedReportCount: { type: integer, description: reported. }
        reliability: { type: number, description: reliability_drop. }
        highReliability: { type: number, description: 'reliability_drop; of the last 7 days.' }
        conditionKind: { type: string, description: 'flapping, cleared; the kind that flaps.' }
        isFlapping: { type: boolean, description: Any event of a condition while it flaps. }
        siteId: { type: string, description: "offline, online; if part of a site's outage." }
        siteName: { type: string, description: With `siteId`. }
        siteMachineCount: { type: integer, description: With `siteId`. }

    Problem:
      type: object
      additionalProperties: false
      required: [machineId, kind, severity, since, details]
      properties:
        machineId: { $ref: '#/components/schemas/MachineId' }
        kind:
          type: string
          enum:
            [
              error,
              deverified,
              gpu_missing,
              reported,
              reliability_drop,
              idle,
              low_disk,
              listing_ending,
            ]
        severity: { type: string, enum: [critical, warning] }
        since:
          $ref: '#/components/schemas/NullableTimestamp'
          description: Null if the problem already existed at registration.
        details: { $ref: '#/components/schemas/Details' }

    Outage:
      type: object
      additionalProperties: false
      required: [machineId, machineName, kind, since, absentSince, acknowledgedAt]
      properties:
        machineId: { $ref: '#/components/schemas/MachineId' }
        machineName: { type: string }
        kind: { type: string, enum: [offline, missing] }
        since: { $ref: '#/components/schemas/Timestamp' }
        acknowledgedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        absentSince:
          $ref: '#/components/schemas/NullableTimestamp'
          description: Null while the marketplace lists the machine.

    ProblemList:
      type: object
      description: >-
        Only the server can detect `idle`, `gpu_missing`, `reported` and `reliability_drop`; for the
        other kinds it adds `since`.
        Pass a machine's problems to `createMachineHistory` and the result to `findMachineProblems`
        to combine them with the phone's own data.
      additionalProperties: false
      required: [checkedAt, problems, outages]
      properties:
        checkedAt: { $ref: '#/components/schemas/Timestamp' }
        problems:
          type: array
          items: { $ref: '#/components/schemas/Problem' }
        outages:
          type: array
          items: { $ref: '#/components/schemas/Outage' }
        checkedSince:
          $ref: '#/components/schemas/Timestamp'
          description: The machines have been checked without a gap since this time.

    Event:
      type: object
      description: '`describeEvent` returns its title and detail.'
      additionalProperties: false
      required: [id, kind, machineId, machineName, occurredAt, details]
      properties:
        id: { type: string }
        kind:
          type: string
          enum:
            - rented
            - stopped
            - offline
            - online
            - missing
            - temperature
            - error
            - deverified
            - gpu_missing
            - low_disk
            - listing_ending
            - idle
            - reported
            - reliability_drop
            - rental_ended
            - flapping
            - cleared
        machineId: { $ref: '#/components/schemas/MachineId' }
        machineName: { type: string }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        details: { $ref: '#/components/schemas/Details' }

    EventPage:
      type: object
      additionalProperties: false
      required: [events, nextCursor]
      properties:
        events:
          type: array
          items: { $ref: '#/components/schemas/Event' }
        nextCursor:
          type: [string, 'null']
          description: Null on the last page.

    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - unauthenticated
            - proof_invalid
            - subscription_inactive
            - not_found
            - not_registered
            - push_token_disabled
            - payload_too_large
            - key_rejected
            - key_missing_permission
            - key_two_factor_required
            - rate_limited
            - internal_error
            - marketplace_unavailable
            - store_unavailable
            - service_unavailable
        message:
          type: string
          description: Technical English for developers. It never quotes a request value.
