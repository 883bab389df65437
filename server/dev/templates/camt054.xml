<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.054.001.08">
  <BkToCstmrDbtCdtNtfctn>
    <GrpHdr>
      <MsgId>{{ message_id }}</MsgId>
      <CreDtTm>{{ now.isoformat() }}</CreDtTm>
    </GrpHdr>
    <Ntfctn>
      <Id>{{ message_id }}</Id>
      <Acct><Id><IBAN>{{ account_iban }}</IBAN></Id></Acct>
      {%- for entry in entries %}
      <Ntry>
        <Amt Ccy="{{ entry.currency }}">{{ entry.amount }}</Amt>
        <CdtDbtInd>{{ "CRDT" if entry.is_credit else "DBIT" }}</CdtDbtInd>
        <Sts><Cd>{{ entry.status }}</Cd></Sts>
        <BookgDt><Dt>{{ now.date() }}</Dt></BookgDt>
        <BkTxCd/>
        <NtryDtls>
          <TxDtls>
            <Refs>
              {% if entry.batch_id %}<PmtInfId>{{ entry.batch_id }}</PmtInfId>{% endif %}
              <EndToEndId>{{ entry.end_to_end_id or "NOTPROVIDED" }}</EndToEndId>
              {% if entry.mandate_reference %}<MndtId>{{ entry.mandate_reference }}</MndtId>{% endif %}
            </Refs>
            {% if entry.return_code %}<RtrInf><Rsn><Cd>{{ entry.return_code }}</Cd></Rsn></RtrInf>{% endif %}
          </TxDtls>
        </NtryDtls>
      </Ntry>
      {%- endfor %}
    </Ntfctn>
  </BkToCstmrDbtCdtNtfctn>
</Document>
