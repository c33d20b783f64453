// Noto's fish is alive and its only skewer is oden, so these two are drawn here, on its 128 grid.

const fish = `
  <ellipse cx="64" cy="72" rx="61" ry="42" fill="#B0C4CE"/>
  <ellipse cx="64" cy="68" rx="61" ry="42" fill="#E8F0F3"/>
  <ellipse cx="64" cy="69" rx="48" ry="31" fill="#FFF"/>
  <path d="M22 66c6-16 40-32 66-28 10 2 14 8 13 17l-1 9C86 80 52 92 30 84c-8-3-10-10-8-18z" fill="#E5673C"/>
  <path d="M22 62c6-16 40-32 66-28 14 2 17 14 8 22-16 14-46 26-66 19-7-2-10-7-8-13z" fill="#FF9667"/>
  <path d="M36 52q10 8 8 22M50 43q11 10 9 27M65 38q11 9 9 26M80 36q9 7 8 19" fill="none" stroke="#FFD9C2" stroke-width="3" stroke-linecap="round"/>
  <path d="M72 84l36-14a19 19 0 0 1-36 14z" fill="#F9C80E"/>
  <path d="M77 84l27-10.5a14.5 14.5 0 0 1-27 10.5z" fill="#FFF3A3"/>
  <path d="M42 92l22-3M49 91l-3 6M54 90l1 7M58 90l5 5" fill="none" stroke="#4C9A2A" stroke-width="3" stroke-linecap="round"/>`;

const CHUNKS = ['#A65A2E', '#5FA83B', '#B8683A', '#E5412D', '#A65A2E'];

const skewer = (offset: number): string => `
  <g transform="translate(64 64) rotate(45) translate(${offset} 0)">
    <rect x="-2" y="-62" width="4" height="128" rx="2" fill="#D9B382"/>
    ${CHUNKS.map((fill, index) => {
      const y = index * 18 - 50;
      return `<rect x="-13" y="${y}" width="26" height="17" rx="6" fill="${fill}"/>
        <path d="M-7 ${y + 6}h13M-5 ${y + 11}h12" stroke="#000" stroke-opacity=".25" stroke-width="2" stroke-linecap="round"/>`;
    }).join('')}
  </g>`;

export const OWN_PICTURES = { fish, skewers: skewer(-17) + skewer(17) };
