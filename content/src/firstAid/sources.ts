/** "Via" marks a second-hand citation: a report or copy of the advice of the named body. */
export const SOURCES = {
    ahaCpr2025:
        'American Heart Association, 2025 CPR guidelines (via protrainings.com and epocrates.com)',
    ahaDrowning2024:
        'American Heart Association and American Academy of Pediatrics, 2024 drowning update (via epocrates.com)',
    ahaFirstAid2024:
        'American Heart Association and American Red Cross, 2024 first aid guidelines (professional.heart.org)',
    afcdHiking: 'Agriculture, Fisheries and Conservation Department (hiking.gov.hk)',
    anaphylaxisUk: 'Anaphylaxis UK (anaphylaxis.org.uk)',
    bayCare: 'BayCare health library, heat exposure (baycare.org)',
    binghamton: 'Binghamton University, bleeding control (binghamton.edu)',
    calmCue: 'CalmCue first aid guide, stroke (calmcueaid.com)',
    cdcHeat: 'US Centers for Disease Control and Prevention, heat illness (via hbispace.com)',
    cdcSnakeBite: 'US Centers for Disease Control and Prevention, snake bites (via yoursun.com)',
    macaoGovernment: 'Macao SAR Government (gov.mo)',
    medlinePlus: 'MedlinePlus, choking first aid (medlineplus.gov)',
    nationalFirstAid: 'National First Aid textbook (nationalfirstaid.com.au)',
    nhsBurns: 'NHS Greater Glasgow and Clyde, burns and scalds (rhc.nhsggc.org.uk)',
    nhsFirstAid: 'NHS first aid advice (via zana.com)',
    nhsInfantCpr: 'NHS, how to resuscitate a child (lambethccg.nhs.uk)',
    nhsRecovery: 'NHS, recovery position (via midmeds.co.uk and knowyourdoctor.com.cy)',
    niDirect: 'nidirect, burns and scalds (nidirect.gov.uk)',
    redCrossChoking: 'American Red Cross, choking in pregnancy (via sharecare.com)',
    saudiHealthMinistry: 'Saudi Ministry of Health, drowning (moh.gov.sa)',
    sharecare: 'Sharecare, heat stroke first aid (sharecare.com)',
    stJohn: 'St John Ambulance (sja.org.uk)',
    stJohnChoking: 'St John Ambulance, choking (via rightstartonline.co.uk and surreycomet.co.uk)',
    stJohnCymru: 'St John Ambulance Cymru (sjacymru.org.uk)',
    stJohnFractures: 'St John Ambulance, fractures (via lowestoftjournal.co.uk)',
    stJohnMalta: 'St John Ambulance Malta (stjohnmalta.org)',
    strokeFoundation: 'Stroke Foundation, Australia (strokefoundation.org.au)',
};
