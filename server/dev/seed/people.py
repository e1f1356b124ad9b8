"""The people and sites of the sample marketplace. All are invented."""

from dataclasses import dataclass

from dev.logins import BUILDER, HELPER, HOMEOWNER, KARIGAR, NEW_WORKER


@dataclass(frozen=True)
class SampleWorker:
    phone: str
    name: str
    skill: str
    experience_years: int
    daily_rupees: int
    pin_code: str
    is_verified: bool = True


@dataclass(frozen=True)
class SampleSeeker:
    phone: str
    name: str
    org_name: str | None
    pin_code: str


@dataclass(frozen=True)
class SampleSite:
    seeker: SampleSeeker
    name: str
    address: str
    pin_code: str


RAMESH = SampleWorker(KARIGAR.phone, KARIGAR.name, "karigar", 6, 900, "411005")
MEENA = SampleWorker(HELPER.phone, HELPER.name, "helper", 3, 650, "411001")
SANJAY = SampleWorker(NEW_WORKER.phone, NEW_WORKER.name, "helper", 1, 600, "411011", False)
SURESH = SampleWorker("9000000021", "Suresh Yadav", "karigar", 9, 950, "411014")
IMRAN = SampleWorker("9000000022", "Imran Ansari", "karigar", 3, 850, "411006")
GANESH = SampleWorker("9000000023", "Ganesh Pawar", "karigar", 12, 1000, "411038")
LAKSHMI = SampleWorker("9000000024", "Lakshmi Rathod", "helper", 4, 650, "411014")
BABLU = SampleWorker("9000000025", "बबलू विश्वकर्मा", "helper", 2, 600, "411006")
SUNITA = SampleWorker("9000000026", "Sunita Jadhav", "helper", 5, 700, "411038")
RAJU = SampleWorker("9000000027", "Raju Mandal", "helper", 2, 600, "411004")
DINESH = SampleWorker("9000000028", "Dinesh Chauhan", "foreman", 14, 1200, "411016")
VIJAY = SampleWorker("9000000029", "Vijay Kamble", "karigar", 7, 900, "411004")
ARIF = SampleWorker("9000000030", "Arif Shaikh", "karigar", 5, 880, "411002")
MURUGAN = SampleWorker("9000000031", "Murugan Selvam", "karigar", 10, 1000, "411009")
KAVITA = SampleWorker("9000000032", "Kavita Shinde", "supervisor", 8, 1400, "411007")
PAPPU = SampleWorker("9000000033", "Pappu Sahani", "helper", 1, 580, "411030")
BIKASH = SampleWorker("9000000034", "Bikash Das", "helper", 3, 620, "411037")
HARISH = SampleWorker("9000000035", "Harish Gowda", "foreman", 11, 1150, "411028", False)

WORKERS = [
    *(RAMESH, MEENA, SURESH, IMRAN, GANESH, LAKSHMI, BABLU, SUNITA),
    *(RAJU, DINESH, VIJAY, ARIF, MURUGAN, KAVITA, PAPPU, BIKASH),
]
NEW_WORKERS = [SANJAY, HARISH]

PATIL = SampleSeeker(BUILDER.phone, "Vikram Patil", BUILDER.name, "411004")
ANITA = SampleSeeker(HOMEOWNER.phone, HOMEOWNER.name, None, "411007")
SHREE_SAI = SampleSeeker("9000000003", "Nitin Joshi", "Shree Sai Constructions", "411030")
DECCAN = SampleSeeker("9000000004", "Farhan Qureshi", "Deccan Infra", "411001")

SEEKERS = [PATIL, ANITA, SHREE_SAI, DECCAN]

RIVERSIDE = SampleSite(PATIL, "Riverside Towers", "Survey 58, Nagar Road", "411006")
KOTHRUD = SampleSite(PATIL, "Kothrud Heights", "Plot 12, Paud Road", "411038")
BANER = SampleSite(PATIL, "Baner Villa", "Lane 4, Baner Road", "411069")
SAI_RESIDENCY = SampleSite(SHREE_SAI, "Sai Residency", "Near Parvati Gaon bus stop", "411009")
AUNDH_SCHOOL = SampleSite(SHREE_SAI, "Aundh School Wing", "ITI Road", "411007")
METRO_DEPOT = SampleSite(DECCAN, "Metro Depot", "Range Hills Road", "411020")
CAMP_OFFICES = SampleSite(DECCAN, "Camp Offices", "East Street", "411001")

SITES = [RIVERSIDE, KOTHRUD, BANER, SAI_RESIDENCY, AUNDH_SCHOOL, METRO_DEPOT, CAMP_OFFICES]
