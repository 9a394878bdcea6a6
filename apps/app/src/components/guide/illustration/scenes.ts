import type { GuideStepId } from '@/constants/guide';
import { EQUIPMENT_SHAPES } from './equipment-shapes';
import { OBJECT_SHAPES } from './object-shapes';
import { SYMBOL_SHAPES } from './symbol-shapes';

export const SHAPES = { ...EQUIPMENT_SHAPES, ...OBJECT_SHAPES, ...SYMBOL_SHAPES };

type Layer = [content: keyof typeof SHAPES | { text: string }, x: number, y: number, scale?: number];

/** Layers from back to front, on a canvas of 240 × 120. */
// prettier-ignore
export const SCENES: Record<GuideStepId, Layer[]> = {
  'firstVisit.enter': [['entrance', 180, 68], ['player', 106, 80], ['bill', 48, 44], ['passport', 48, 86]],
  'firstVisit.rate': [
    ['bill', 44, 60, 1.2], ['arrow', 98, 60], ['medals', 142, 36], [{ text: '46–50' }, 196, 36],
    ['medals', 134, 86], ['medals', 150, 80], [{ text: '200' }, 196, 84],
  ],
  'firstVisit.seat': [['player', 48, 80], ['stool', 88, 92], ['machine', 148, 62], ['allowed', 204, 32]],
  'firstVisit.finish': [
    ['medals', 34, 62, 1.3], ['arrow', 76, 62], ['receipt', 120, 62, 1.1], ['arrow', 164, 62],
    ['gift', 206, 62, 1.7],
  ],
  'firstVisit.refund': [
    ['card', 30, 66], ['arrow', 70, 66], ['refundMachine', 116, 66], ['arrow', 160, 66], ['bill', 206, 66],
  ],
  'howToPlay.borrow': [
    ['machine', 74, 62], ['billAcceptor', 128, 62], ['highlight', 128, 52], ['bill', 178, 29],
    ['medals', 180, 92, 1.2],
  ],
  'howToPlay.bet': [
    ['machine', 150, 38, 2], ['highlight', 111, 57, 1.2], ['arrow', 68, 57], [{ text: 'BET' }, 36, 57],
    ['medals', 36, 90],
  ],
  'howToPlay.lever': [['machine', 140, 38, 2], ['arrow', 46, 78, 1.5]],
  'howToPlay.stop': [
    ['machine', 120, 34, 2], ['badge', 94, 102, 0.9], [{ text: '1' }, 94, 102], ['badge', 120, 102, 0.9],
    [{ text: '2' }, 120, 102], ['badge', 146, 102, 0.9], [{ text: '3' }, 146, 102],
  ],
  'howToPlay.bonus': [['machine', 120, 82, 1.6], ['sevens', 120, 82, 1.6]],
  'pachinko.borrow': [
    ['bill', 44, 29], ['billAcceptor', 96, 62], ['highlight', 96, 52], ['pachinkoMachine', 152, 62],
  ],
  'pachinko.handle': [['pachinkoMachine', 120, 60, 1.1], ['leftBallPath', 120, 60, 1.1]],
  'pachinko.spin': [['pachinkoMachine', 130, 82, 1.6], ['highlight', 130, 94, 1.1], ['arrow', 54, 94, 1.2]],
  'pachinko.jackpot': [
    ['pachinkoMachine', 80, 60, 1.1], ['rightBallPath', 80, 60, 1.1], [{ text: '右打ち' }, 176, 44, 1.3],
    ['arrow', 176, 76, 1.6],
  ],
  'pachinko.finish': [
    ['billAcceptor', 60, 34, 2], ['highlight', 60, 44, 2], ['highlight', 60, 74, 2], ['arrow', 120, 60],
    ['card', 178, 60, 1.5],
  ],
  'queues.join': [
    ['entrance', 194, 68], ['customer', 136, 80], ['customer', 104, 80], ['customer', 72, 80],
    ['player', 32, 80], ['allowed', 32, 28, 0.9],
  ],
  'queues.belongings': [
    ['customer', 52, 80], ['bag', 120, 84], ['prohibited', 120, 80], ['customer', 188, 80],
  ],
  'queues.enter': [
    ['entrance', 188, 68], ['customer', 124, 80], ['player', 84, 80], ['customer', 44, 80], ['arrow', 84, 28],
  ],
  'lottery.time': [['entrance', 188, 68], ['clock', 38, 40, 1.3], ['ticket', 102, 66, 1.3]],
  'lottery.draw': [['player', 70, 80], ['ticket', 146, 60, 1.7]],
  'lottery.lineUp': [
    ['entrance', 192, 68], ['customer', 124, 80], [{ text: '26' }, 124, 34], ['player', 80, 80],
    ['badge', 80, 28, 1.3], [{ text: '27' }, 80, 28], ['customer', 36, 80], [{ text: '28' }, 36, 34],
  ],
  'cardUnits.side': [['machine', 88, 62], ['billAcceptor', 142, 62], ['allowed', 184, 34], ['card', 188, 80]],
  'cardUnits.count': [
    ['billAcceptor', 52, 50, 2], ['highlight', 52, 60, 2], ['medals', 116, 60], ['arrow', 156, 60],
    ['card', 200, 60, 1.2],
  ],
  'cardUnits.eject': [
    ['billAcceptor', 70, 10, 2], ['highlight', 70, 50, 2], ['arrow', 124, 84], ['card', 178, 80, 1.5],
  ],
  'cardUnits.refund': [['card', 44, 66], ['arrow', 88, 66], ['refundMachine', 136, 66], ['clock', 198, 42]],
  'prohibitedActs.damage': [['machine', 84, 62], ['impact', 166, 60, 1.2], ['prohibited', 166, 60, 1.2]],
  'prohibitedActs.alcohol': [['player', 68, 80], ['beer', 148, 60, 1.3], ['prohibited', 148, 60, 1.3]],
  'prohibitedActs.medals': [
    ['entrance', 56, 68], ['arrow', 118, 66], ['medals', 180, 66, 1.3], ['prohibited', 180, 66, 1.2],
  ],
  'prohibitedActs.theft': [
    ['customer', 34, 80], ['medals', 76, 96], ['arrow', 118, 78], ['player', 178, 76, 0.8],
    ['prohibited', 178, 74, 1.2],
  ],
  'holdingSeat.occupied': [['machine', 120, 12, 2], ['medals', 96, 92], ['key', 146, 92, 1.4]],
  'holdingSeat.single': [
    ['machine', 46, 62], ['player', 102, 80], ['stool', 182, 92], ['bag', 182, 58], ['prohibited', 182, 60],
  ],
  'holdingSeat.break': [
    ['player', 42, 80], ['staff', 86, 80], ['clock', 168, 46, 1.5], [{ text: '30–40 min' }, 168, 92],
  ],
  'callingStaff.button': [['machine', 120, 160, 2], ['callPanel', 120, 34, 2], ['highlight', 152, 34, 2]],
  'callingStaff.finished': [['player', 86, 66, 1.45], ['crossedArms', 86, 70, 1.45], ['staff', 164, 80]],
  'callingStaff.sevens': [
    ['machine', 70, 62], ['sevens', 70, 62], ['staff', 178, 76, 0.8], ['prohibited', 178, 74, 1.2],
  ],
  'prizes.receipt': [
    ['staff', 40, 80], ['medals', 88, 72, 1.3], ['arrow', 134, 68], ['receipt', 188, 64, 1.4],
  ],
  'prizes.counter': [
    ['player', 32, 80], ['receipt', 66, 64, 0.6], ['staff', 160, 60], ['prizeCounter', 160, 94],
    ['gift', 124, 64], ['gift', 196, 64],
  ],
  'prizes.cash': [
    ['gift', 50, 62, 1.7], ['arrow', 102, 62], ['bill', 170, 62, 1.2], ['prohibited', 170, 62, 1.3],
  ],
  'age.entry': [['entrance', 172, 68], ['badge', 68, 62, 3], [{ text: '18+' }, 68, 62, 2]],
  'age.prizes': [
    ['badge', 58, 62, 3], [{ text: '20+' }, 58, 62, 2], ['beer', 132, 64, 1.3], ['cigarette', 196, 64, 1.1],
  ],
  'smoking.indoors': [['cigarette', 120, 56, 1.5], ['prohibited', 120, 60, 1.5]],
  'smoking.room': [
    ['smokingRoom', 112, 64], ['player', 88, 80], ['cigarette', 132, 72, 0.8], ['allowed', 192, 34],
  ],
  'photography.ask': [
    ['camera', 44, 66, 1.2], ['player', 104, 80], ['speechBubble', 136, 32, 1.2], [{ text: '?' }, 138, 31],
    ['staff', 184, 80],
  ],
  'photography.people': [
    ['machine', 44, 68, 0.85], ['allowed', 74, 26, 0.9], ['camera', 116, 70], ['customer', 190, 72, 0.8],
    ['prohibited', 190, 70, 1.2],
  ],
};
