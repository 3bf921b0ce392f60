import type { Source } from '../technique/Sources';

const pubmed = (citation: string, id: number): Source => [citation, `pubmed.gov/${id}`];
const pmc = (id: number): Source => [`PMC${id}`, `pmc.ncbi.nlm.nih.gov/articles/PMC${id}`];

/** What the model patient was written from. Most were read as abstracts or excerpts. */
export const SOURCES = {
  third: ['MRCOphth, Third nerve palsy', 'mrcophth.com/ocularmotility/thirdnervepalsy.html'],
  fourth: [
    'American Academy of Ophthalmology, BCSC',
    'aao.org/bcscsnippetdetail.aspx?id=64558c0a-0659-4165-ac1a-4a2f7d4be069',
  ],
  torsion: ['KoreaMed Synapse', 'synapse.koreamed.org/articles/1025029'],
  sixth: ['Medscape, Abducens nerve palsy', 'emedicine.medscape.com/article/1198383-clinical'],
  wills: ['The Wills Eye Manual, 8th edition, chapter 10'],
  lag: pubmed('Crippa et al.', 17386292),
  rapd: pubmed('Clinical grading of relative afferent pupillary defects', 8328935),
  trobe: [
    'Trobe, Neuro-Ophthalmology at Your Fingertips',
    'novel.utah.edu/collection-materials/jonathan-trobe/fingertips',
  ],
  adie: ["Ditki, Adie's tonic pupil", 'ditki.com/course/neuroanatomy/glossary/physical-exam/adie-s-tonic-pupil'],
  cover: [
    'Ophthalmology Training, Cover test',
    'ophthalmologytraining.com/core-principles/ocular-motility/ocular-motility-examination/cover-test',
  ],
  norms: ['OD Reference, Binocular vision', 'odreference.com/reference/vision/binocularvision'],
  thyroid: ['Eye, 2014', 'nature.com/articles/eye2014282'],
  fields: ['Almost a Doctor, Visual field defects', 'almostadoctor.co.uk/encyclopedia/visual-field-defects'],
  myasthenia: ['Ocular myasthenia gravis', 'childrenseye.org/wiki/doku.php?id=ocular_myasthenia_gravis'],
  fracture: ['KoreaMed Synapse', 'synapse.koreamed.org/articles/1145923'],
  brown: ['MedGen, Brown syndrome', 'ncbi.nlm.nih.gov/medgen/C0155339'],
  duane: ['GeneReviews, Duane syndrome', 'ncbi.nlm.nih.gov/books/NBK1190'],
  articles: ['nasafordoctors.co.za, articles 390, 392 and 433', 'nasafordoctors.co.za/articles.php?aid=390'],
  convergence: pmc(5777927),
  walsh: ['Walsh and Hoyt, Clinical Neuro-Ophthalmology', 'collections.lib.utah.edu/details?id=186255'],
  skew: pubmed('Brandt et al.', 8498829),
  prenuclear: [
    'Canadian Neuro-ophthalmology Group',
    'neuroophthalmology.ca/textbook/disorders-of-eye-movements/v-prenuclear-disorders-brainstem',
  ],
  supranuclear: ['Journal of Neurology, Neurosurgery and Psychiatry', 'jnnp.bmj.com/content/75/10/1386'],
  gazeEvoked: pubmed('PMID 32076935', 32076935),
  vestibular: ["Duane's Ophthalmology, volume 2, chapter 18"],
  slow: pubmed('PMID 6764461', 6764461),
  pursuit: pubmed('Troost et al.', 617579),
  jerks: ['Normal square-wave jerks', 'cris.bgu.ac.il/en/publications/normal-square-wave-jerks'],
  parietal: ['Baloh et al., Annals of Neurology 1980;7:269'],
  metamorphopsia: pmc(8906453),
} satisfies Record<string, Source>;
