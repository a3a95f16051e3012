import moment from 'moment';

import type { SeizureSample } from '../../shared/services/HealthStore';

// Neither health store has a seizure sample type, so a seizure is stored as a clinical document.

const SNOMED_SEIZURE_CODE = '91175000';
const TITLE = 'Seizure (self-reported)';

export const getEndTime = ({ startedAt, durationSec }: SeizureSample): number =>
  startedAt + (durationSec ?? 0) * 1000;

// XML 1.0 cannot represent most control characters, even as references.
const escapeXml = (text: string): string =>
  text.replace(/\p{Cc}/gu, ' ').replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

const formatCdaTime = (time: number): string =>
  moment.utc(time).locale('en').format('YYYYMMDDHHmmssZZ');

/** Builds the HL7 CDA R2 document for HealthKit, which validates it against the CDA schema. */
export const buildCdaDocument = (sample: SeizureSample): string => {
  const startTime = formatCdaTime(sample.startedAt);
  const endElement =
    sample.durationSec === null ? '' : `<high value="${formatCdaTime(getEndTime(sample))}"/>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<ClinicalDocument xmlns="urn:hl7-org:v3">
  <typeId root="2.16.840.1.113883.1.3" extension="POCD_HD000040"/>
  <id root="${sample.eventId}"/>
  <code code="51855-5" codeSystem="2.16.840.1.113883.6.1" displayName="Patient Note"/>
  <title>${TITLE}</title>
  <effectiveTime value="${startTime}"/>
  <confidentialityCode code="N" codeSystem="2.16.840.1.113883.5.25"/>
  <recordTarget>
    <patientRole>
      <id nullFlavor="NI"/>
      <patient><name><given>Evenwave</given><family>user</family></name></patient>
    </patientRole>
  </recordTarget>
  <author>
    <time value="${startTime}"/>
    <assignedAuthor>
      <id nullFlavor="NI"/>
      <assignedPerson><name><given>Evenwave</given><family>user</family></name></assignedPerson>
    </assignedAuthor>
  </author>
  <custodian>
    <assignedCustodian>
      <representedCustodianOrganization>
        <id nullFlavor="NI"/>
        <name>Evenwave</name>
      </representedCustodianOrganization>
    </assignedCustodian>
  </custodian>
  <component>
    <structuredBody>
      <component>
        <section>
          <title>${TITLE}</title>
          <text>${escapeXml(sample.description)}</text>
          <entry>
            <observation classCode="OBS" moodCode="EVN">
              <code code="${SNOMED_SEIZURE_CODE}" codeSystem="2.16.840.1.113883.6.96" displayName="Seizure"/>
              <effectiveTime><low value="${startTime}"/>${endElement}</effectiveTime>
            </observation>
          </entry>
        </section>
      </component>
    </structuredBody>
  </component>
</ClinicalDocument>`;
};

const buildConcept = (system: string, code: string) => ({ coding: [{ system, code }] });

/** Builds the FHIR R4 Condition for Health Connect. */
export const buildFhirCondition = (sample: SeizureSample): string =>
  JSON.stringify({
    resourceType: 'Condition',
    id: sample.eventId,
    clinicalStatus: buildConcept(
      'http://terminology.hl7.org/CodeSystem/condition-clinical',
      'resolved',
    ),
    verificationStatus: buildConcept(
      'http://terminology.hl7.org/CodeSystem/condition-ver-status',
      'unconfirmed',
    ),
    code: { ...buildConcept('http://snomed.info/sct', SNOMED_SEIZURE_CODE), text: TITLE },
    subject: { display: 'Evenwave user' },
    onsetDateTime: new Date(sample.startedAt).toISOString(),
    abatementDateTime:
      sample.durationSec === null ? undefined : new Date(getEndTime(sample)).toISOString(),
    // FHIR forbids empty strings.
    note: sample.description ? [{ text: sample.description }] : undefined,
  });
