// How likely an Indian agent is to mean an airport. The lists are model-written, not traffic data.

const splitCodes = text => text.trim().split(/\s+/);

/** Most booked first. */
const HUB_CODES = splitCodes(`
  DEL BOM BLR HYD MAA CCU GOI DXB SIN BKK AMD COK PNQ GOX LHR JAI LKO GAU SXR AUH DOH KUL SHJ TRV
  PAT IXC BBI VNS IDR MLE DPS CMB KTM HKT JFK YYZ JED RUH MCT CDG IXB CCJ CJB NAG ATQ VTZ IXZ IXL
`);

/** Common destinations, and the main airport of a city that has several. */
const DESTINATION_CODES = splitCodes(`
  IXE UDR DED RPR IXR BHO STV BDQ IXJ IXM TRZ CNN JDH TIR IXA VGA AYJ HSR IMF NMI DXN
  KWI BAH DMM FRA AMS ZRH IST SFO SYD MEL HKG NRT SGN HAN DAD DAC MRU EWR ORD YVR LGW FCO MXP MUC
  ICN PVG PEK CAN GYD TBS ALA TAS NBO JNB CAI MED DMK KBV USM PQC LGK CGK MNL PBH SEZ LAX IAD DFW
  SEA BOS ATL IAH YUL YYC MAN BHX EDI DUB BCN MAD VIE GVA PRG BUD CPH ARN OSL HEL BRU LIS ATH VCE
  BER WAW SVO HND KIX TPE AKL PER BNE CPT ADD DAR ZNZ EBB LOS AMM TLV IKA NJF SAI KTI RGN LAS MIA
  MCO GRU EZE KEF NAN ORY LGA
`);

const SIZE_PROMINENCE = { large_airport: 10, medium_airport: 4 };

function interpolateProminence(codes, code, highest, lowest) {
  const position = codes.indexOf(code) / (codes.length - 1);
  return Math.round((highest - position * (highest - lowest)) * 10) / 10;
}

/** Returns a weight from 0 to 50, which the type-ahead adds to its match score. */
export function getProminence({ code, countryCode, type }) {
  if (HUB_CODES.includes(code)) {
    return interpolateProminence(HUB_CODES, code, 50, 35);
  }
  if (DESTINATION_CODES.includes(code)) {
    return interpolateProminence(DESTINATION_CODES, code, 33, 22);
  }
  return countryCode === 'IN' ? 21 : (SIZE_PROMINENCE[type] ?? 0);
}
